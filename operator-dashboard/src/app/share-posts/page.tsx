export { SharePostsScreen as default } from '../../screens/share/share-posts-screen';
