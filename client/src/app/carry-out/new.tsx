export { RequestFormScreen as default } from '../../screens/carry-out/form/request-form-screen';
