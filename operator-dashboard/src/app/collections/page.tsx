export { CollectionsScreen as default } from '../../screens/orders/collections-screen';
