export { DeleteAccountScreen as default } from '../../screens/privacy/delete-account-screen';
