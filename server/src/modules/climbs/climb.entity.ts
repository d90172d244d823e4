import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { User } from '../account/user.entity';
import type { ClimbDetails, ClimbState } from './climbSchemas';

/** The owner's private copy. Watchers see a SharedClimb, and of this row only `endedAt`. */
@Entity('climbs')
@Index('climbs_user_id_ended_at_idx', ['userId', 'endedAt'])
export class Climb {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User, { name: 'climbs_user_id_fkey', onDelete: 'CASCADE' })
  userId: string;

  /** Not a foreign key: a climb can reach the server before its plan, and outlives it. */
  @Column('uuid', { nullable: true })
  planId: string | null;

  @Column('integer')
  revision: number;

  @Column('text')
  state: ClimbState;

  @Column('timestamptz')
  startedAt: Date;

  @Column('timestamptz', { nullable: true })
  endedAt: Date | null;

  @Column('double precision')
  distanceM: number;

  @Column('double precision')
  ascentM: number;

  @Column('double precision')
  paceFactor: number;

  @Column('jsonb')
  details: ClimbDetails;

  /** True when the phone sent this revision with its sharing switch on. */
  @Column('boolean')
  isShared: boolean;

  @Column('timestamptz')
  receivedAt: Date;
}
