export { FeeTableScreen as default } from '../../../screens/fees/fee-table-screen';
