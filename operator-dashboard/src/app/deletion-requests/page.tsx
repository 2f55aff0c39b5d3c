export { DeletionRequestsScreen as default } from '../../screens/deletion-requests/deletion-requests-screen';
