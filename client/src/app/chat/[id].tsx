export { ChatScreen as default } from '../../screens/inbox/chat-screen';
