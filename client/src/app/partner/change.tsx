export { BusinessChangeScreen as default } from '../../screens/partners/business-change-screen';
