export { DisputeScreen as default } from '../../../screens/carry-out/request/dispute-screen';
