export { TodayScreen as default } from '../../screens/partners/today-screen';
