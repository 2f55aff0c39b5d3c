export { CarryOutScreen as default } from '../../../screens/carry-out/request/carry-out-screen';
