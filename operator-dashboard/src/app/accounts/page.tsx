export { AccountsScreen as default } from '../../screens/accounts/accounts-screen';
