export { OverdueOrdersScreen as default } from '../../screens/collections/overdue-orders-screen';
