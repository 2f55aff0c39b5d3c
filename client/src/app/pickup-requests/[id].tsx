export { PickupRequestScreen as default } from '../../screens/share/pickup-request-screen';
