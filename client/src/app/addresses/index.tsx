export { AddressBookScreen as default } from '../../screens/addresses/address-book-screen';
