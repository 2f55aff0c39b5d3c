export { CarryOutAssignmentScreen as default } from '../../../../screens/carry-out/assignment/carry-out-assignment-screen';
