export { ConfirmAccountScreen as default } from '../../screens/auth/confirm-account-screen';
