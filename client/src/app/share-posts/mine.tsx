export { MySharesScreen as default } from '../../screens/share/my-shares-screen';
