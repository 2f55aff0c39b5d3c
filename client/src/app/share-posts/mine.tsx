export { OwnSharesScreen as default } from '../../screens/share/own-shares-screen';
