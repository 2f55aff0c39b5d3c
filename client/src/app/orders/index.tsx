export { OrderListScreen as default } from '../../screens/orders/order-list-screen';
