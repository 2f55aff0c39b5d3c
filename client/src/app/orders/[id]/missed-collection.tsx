export { MissedCollectionScreen as default } from '../../../screens/orders/missed-collection-screen';
