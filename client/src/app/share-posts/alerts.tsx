export { KeywordAlertsScreen as default } from '../../screens/share/keyword-alerts-screen';
