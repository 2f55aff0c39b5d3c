export { AuditLogScreen as default } from '../../screens/audit-log/audit-log-screen';
