import type { Permission } from '@holgabun/contracts/identity/permissions';
import type { ReactNode } from 'react';
import { useHasPermission } from '../hooks/use-permission';

interface PermissionGuardProps {
  permission: Permission;
  fallback?: ReactNode;
  children: ReactNode;
}

/** Renders `children` only for a role with `permission`. The server enforces the same table. */
export function PermissionGuard({
  permission,
  fallback,
  children,
}: PermissionGuardProps): ReactNode {
  return useHasPermission(permission) ? children : fallback;
}
