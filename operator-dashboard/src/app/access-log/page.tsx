export { AccessLogScreen as default } from '../../screens/audit-log/access-log-screen';
