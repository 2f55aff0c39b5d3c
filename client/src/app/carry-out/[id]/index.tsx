export { RequestScreen as default } from '../../../screens/carry-out/request/request-screen';
