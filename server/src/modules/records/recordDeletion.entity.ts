import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { Climb } from '../climbs/climb.entity';

/** A tombstone, which keeps a late upload from bringing back any part of a deleted record. */
@Entity('record_deletions')
export class RecordDeletion {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Climb, { name: 'record_deletions_id_fkey', onDelete: 'CASCADE' })
  id: string;
}
