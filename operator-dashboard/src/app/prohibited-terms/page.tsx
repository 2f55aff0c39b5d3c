export { ProhibitedTermsScreen as default } from '../../screens/moderation/prohibited-terms-screen';
