import type { EntityManager } from 'typeorm';
import { queryRow } from '../../platform/database/sql.ts';

export async function allocateReportSerial(manager: EntityManager): Promise<number> {
  const { serial } = await queryRow<{ serial: number }>(
    manager,
    `SELECT nextval('construction_report_serial') AS serial`,
  );
  return serial;
}
