import type { PartnerKind } from '@holgabun/contracts/partners/partner-rules';

/** Selects the columns kind and summary from a row of a `JobSource`. */
export function buildKindColumnsSql(kind: PartnerKind): string {
  return `'${kind}' AS kind, summary || '{"kind": "${kind}"}' AS summary`;
}
