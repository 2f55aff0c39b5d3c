export { AssignmentsScreen as default } from '../../screens/partners/assignments-screen';
