export { WeighingScreen as default } from '../../../../screens/clothes/weighing-screen';
