export { AmendOrderScreen as default } from '../../../screens/orders/amend/amend-order-screen';
