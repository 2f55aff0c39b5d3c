export { NewAddressScreen as default } from '../../screens/addresses/new-address-screen';
