export { ClothesJobScreen as default } from '../../../../screens/clothes/clothes-job-screen';
