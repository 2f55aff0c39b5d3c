export { JobBoardScreen as default } from '../../screens/partners/job-board-screen';
