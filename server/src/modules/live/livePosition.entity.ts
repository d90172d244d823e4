import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { SharedClimb } from './sharedClimb.entity';

/** A point of the track that watchers see. Only PUT /live writes these rows. */
@Entity('live_positions')
export class LivePosition {
  @PrimaryColumn('uuid')
  @ForeignKey(() => SharedClimb, { name: 'live_positions_climb_id_fkey', onDelete: 'CASCADE' })
  climbId: string;

  @PrimaryColumn('timestamptz')
  at: Date;

  @Column('double precision')
  lat: number;

  @Column('double precision')
  lon: number;

  @Column('boolean')
  isAfterGap: boolean;
}
