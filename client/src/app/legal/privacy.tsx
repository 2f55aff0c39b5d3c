export { PrivacyPolicyScreen as default } from '../../screens/legal/legal-screens';
