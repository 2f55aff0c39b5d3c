export { ReportScreen as default } from '../screens/moderation/report-screen';
