export { CarryOutScreen as default } from '../../screens/carry-out/carry-out-screen';
