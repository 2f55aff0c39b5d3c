export { PartnerStatusScreen as default } from '../../screens/partners/partner-status-screen';
