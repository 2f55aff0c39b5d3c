export { FeesScreen as default } from '../../screens/fees/fees-screen';
