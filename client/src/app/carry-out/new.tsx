export { NewCarryOutScreen as default } from '../../screens/carry-out/form/new-carry-out-screen';
