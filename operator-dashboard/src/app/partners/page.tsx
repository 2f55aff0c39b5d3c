export { PartnersScreen as default } from '../../screens/partners/partners-screen';
