export { EditAddressScreen as default } from '../../screens/addresses/edit-address-screen';
