export { CarryOutJobScreen as default } from '../../../screens/carry-out/job/carry-out-job-screen';
