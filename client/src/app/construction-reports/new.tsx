export { NewConstructionReportScreen as default } from '../../screens/construction/new-construction-report-screen';
