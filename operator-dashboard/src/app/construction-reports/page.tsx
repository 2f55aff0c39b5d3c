export { ConstructionReportsScreen as default } from '../../screens/construction/construction-reports-screen';
