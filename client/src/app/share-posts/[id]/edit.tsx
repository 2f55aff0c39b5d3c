export { EditSharePostScreen as default } from '../../../screens/share/edit-share-post-screen';
