import {
  hasPermission,
  isDistrictRole,
  type Permission,
} from '@holgabun/contracts/identity/permissions';
import { useSession } from './use-session';

export function useHasPermission(permission: Permission): boolean {
  const operator = useSession().data;
  return operator !== undefined && hasPermission(operator.role, permission);
}

/** The codes of the districts that the operator may access, or null for all districts. */
export function useDistrictScope(): string[] | null {
  const operator = useSession().data;
  return operator && isDistrictRole(operator.role) ? operator.districtCodes : null;
}
