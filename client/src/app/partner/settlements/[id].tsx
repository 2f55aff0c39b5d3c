export { SettlementScreen as default } from '../../../screens/settlements/settlement-screen';
