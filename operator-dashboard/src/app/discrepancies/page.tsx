export { DiscrepanciesScreen as default } from '../../screens/collections/discrepancies-screen';
