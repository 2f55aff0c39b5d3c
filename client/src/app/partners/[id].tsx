export { PartnerProfileScreen as default } from '../../screens/partners/partner-profile-screen';
