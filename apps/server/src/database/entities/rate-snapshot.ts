import type { RateSnapshot } from '@cardfold/core/money';
import { Check, Column, Entity, PrimaryColumn } from 'typeorm';

/** The last good snapshot. The table has one row, whose id is 1. */
@Entity('rate_snapshots')
@Check('rate_snapshots_one_row', 'id = 1')
export class RateSnapshotEntity {
  @PrimaryColumn('smallint')
  id!: number;

  @Column('jsonb')
  snapshot!: RateSnapshot;
}
