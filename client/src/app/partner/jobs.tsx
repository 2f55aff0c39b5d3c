export { OwnJobsScreen as default } from '../../screens/partners/own-jobs-screen';
