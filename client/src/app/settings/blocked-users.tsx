export { BlockedUsersScreen as default } from '../../screens/moderation/blocked-users-screen';
