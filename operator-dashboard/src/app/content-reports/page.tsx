export { ContentReportsScreen as default } from '../../screens/moderation/content-reports-screen';
