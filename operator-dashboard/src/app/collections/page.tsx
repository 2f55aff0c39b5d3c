export { CollectionsScreen as default } from '../../screens/collections/collections-screen';
