export { SearchScreen as default } from '../../screens/users/search-screen';
