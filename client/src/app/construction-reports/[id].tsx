export { ConstructionReportScreen as default } from '../../screens/construction/construction-report-screen';
