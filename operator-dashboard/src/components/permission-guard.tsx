import type { Permission } from '@holgabun/contracts/identity/permissions';
import type { ReactNode } from 'react';
import { useHasPermission } from '../hooks/use-permission';

interface PermissionGuardProps {
  permission: Permission;
  children: ReactNode;
}

/** Renders `children` only for a role with `permission`. The server enforces the same table. */
export function PermissionGuard({ permission, children }: PermissionGuardProps): ReactNode {
  return useHasPermission(permission) && children;
}
