import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('keyword_alerts')
@Index('keyword_alerts_by_user', ['userId', 'normalizedKeyword', 'cellId'], { unique: true })
@Index('keyword_alerts_by_keyword', ['normalizedKeyword', 'cellId'])
@Index('keyword_alerts_by_first_word', ['firstWord', 'cellId'])
export class KeywordAlertEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('text') keyword: string;
  @Column('text') normalizedKeyword: string;
  @Column('text') firstWord: string;
  @Column('text') neighborhood: string;
  /** The grid cell at the center of the radius. The alert stores no address. */
  @Column('integer') cellId: number;
  @Column('integer') radiusKm: number;
  @Column('timestamptz') createdAt: Date;
}
