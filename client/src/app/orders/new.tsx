export { NewOrderScreen as default } from '../../screens/orders/new/new-order-screen';
