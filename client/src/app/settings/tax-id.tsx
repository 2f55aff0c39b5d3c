export { TaxIdScreen as default } from '../../screens/account/tax-id-screen';
