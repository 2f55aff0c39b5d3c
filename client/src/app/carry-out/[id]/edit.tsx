export { EditCarryOutScreen as default } from '../../../screens/carry-out/form/edit-carry-out-screen';
