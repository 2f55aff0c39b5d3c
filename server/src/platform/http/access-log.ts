import type { Permission } from '@holgabun/contracts/identity/permissions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The route's permission. `AccessGuard` sets it when it admits an operator. */
    permission?: Permission;
  }
}

export interface OperatorAccess {
  operatorId: string;
  ipAddress: string;
  method: string;
  url: string;
  permission: Permission;
}

/** The implementation is in `aggregation`, because it finds the subjects in every domain's tables. */
export abstract class AccessLog {
  /** `accessedValues` are the parts of the request and the response that identify the subjects. */
  abstract recordAccess(access: OperatorAccess, accessedValues: unknown[]): Promise<void>;
}
