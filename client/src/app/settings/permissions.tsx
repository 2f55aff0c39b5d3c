export { PermissionsScreen as default } from '../../screens/permissions/permissions-screen';
