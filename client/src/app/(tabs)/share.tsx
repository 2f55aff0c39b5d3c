export { FeedScreen as default } from '../../screens/share/feed-screen';
