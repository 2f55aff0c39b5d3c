export { ExtraChargeScreen as default } from '../../../../screens/carry-out/changes/extra-charge-screen';
