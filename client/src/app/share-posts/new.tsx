export { NewSharePostScreen as default } from '../../screens/share/new-share-post-screen';
