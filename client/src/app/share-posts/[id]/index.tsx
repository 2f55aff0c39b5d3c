export { SharePostScreen as default } from '../../../screens/share/share-post-screen';
