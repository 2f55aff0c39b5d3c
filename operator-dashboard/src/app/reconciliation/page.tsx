export { ReconciliationScreen as default } from '../../screens/statements/reconciliation-screen';
