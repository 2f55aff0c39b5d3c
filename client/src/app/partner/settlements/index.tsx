export { SettlementListScreen as default } from '../../../screens/settlements/settlement-list-screen';
