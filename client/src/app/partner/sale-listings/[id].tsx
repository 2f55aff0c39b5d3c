export { SaleAssignmentScreen as default } from '../../../screens/sales/sale-assignment-screen';
