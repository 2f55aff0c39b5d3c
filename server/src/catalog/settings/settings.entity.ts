import type { Charity } from '@holgabun/contracts/common/settings';
import { Check, Column, Entity, PrimaryColumn } from 'typeorm';

export const SETTINGS_ROW_ID = 1;

/** The table has one row, which its migration inserts. */
@Entity('settings')
@Check('settings_one_row', `id = ${SETTINGS_ROW_ID}`)
export class SettingsEntity {
  @PrimaryColumn('integer') id: number;
  @Column('integer') clothesRatePerKg: number;
  @Column('jsonb', { nullable: true }) charity: Charity | null;
}
