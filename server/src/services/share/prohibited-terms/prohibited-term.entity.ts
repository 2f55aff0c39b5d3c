import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('prohibited_terms')
export class ProhibitedTermEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('text') term: string;
  /** The result of `normalizeName`. */
  @Column('text', { unique: true }) normalizedTerm: string;
  @Column('timestamptz') createdAt: Date;
}
