export { DisputeResponseScreen as default } from '../../../../screens/carry-out/assignment/dispute-response-screen';
