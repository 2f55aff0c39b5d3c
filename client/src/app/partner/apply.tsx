export { ApplicationScreen as default } from '../../screens/partners/application/application-screen';
