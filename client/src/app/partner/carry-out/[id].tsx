export { JobScreen as default } from '../../../screens/carry-out/job/job-screen';
