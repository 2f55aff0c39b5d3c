export { InboxScreen as default } from '../../screens/inbox/inbox-screen';
