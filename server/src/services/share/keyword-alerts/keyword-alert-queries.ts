import type { EntityManager } from 'typeorm';
import type { KeywordAlertEntity } from './keyword-alert.entity.ts';

export type CandidateAlert = Pick<KeywordAlertEntity, 'userId' | 'cellId' | 'radiusKm'>;

interface AlertFilter {
  /** An alert's first word or whole normalized keyword must be one of these. */
  names: string[];
  cellIdRange: [min: number, max: number];
  excludedUserIds: string[];
}

/** Groups the alerts, so that a keyword that thousands of users saved is matched once. */
export function listAlertsByKeyword(
  manager: EntityManager,
  { names, cellIdRange, excludedUserIds }: AlertFilter,
): Promise<{ keyword: string; alerts: CandidateAlert[] }[]> {
  return manager.query(
    `SELECT keyword,
       json_agg(json_build_object('userId', "userId", 'cellId', "cellId", 'radiusKm', "radiusKm")) AS alerts
     FROM keyword_alerts
     WHERE ("firstWord" = ANY($1) OR "normalizedKeyword" = ANY($1))
       AND "cellId" BETWEEN $2 AND $3 AND "userId" <> ALL($4)
     GROUP BY keyword`,
    [names, ...cellIdRange, excludedUserIds],
  );
}
