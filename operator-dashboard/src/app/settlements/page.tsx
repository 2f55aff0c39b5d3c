export { SettlementsScreen as default } from '../../screens/settlements/settlements-screen';
