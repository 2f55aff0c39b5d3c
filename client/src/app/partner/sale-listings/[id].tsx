export { SaleJobScreen as default } from '../../../screens/sales/sale-job-screen';
