import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { User } from '../account/user.entity';
import { Climb } from '../climbs/climb.entity';
import type { ClimbDetails } from '../climbs/climbSchemas';
import type { PositionReadings } from './liveSchemas';

/** What watchers may know of a climb: its last shared revision and its newest shared position. */
@Entity('shared_climbs')
export class SharedClimb {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Climb, { name: 'shared_climbs_climb_id_fkey', onDelete: 'CASCADE' })
  climbId: string;

  @Column('uuid')
  @Index('shared_climbs_user_id_idx')
  @ForeignKey(() => User, { name: 'shared_climbs_user_id_fkey', onDelete: 'CASCADE' })
  userId: string;

  @Column('integer')
  revision: number;

  @Column('uuid', { nullable: true })
  planId: string | null;

  @Column('boolean')
  isPaused: boolean;

  @Column('jsonb')
  details: ClimbDetails;

  @Column('timestamptz', { nullable: true })
  plannedDescentAt: Date | null;

  /** The first descent time that watchers saw. */
  @Column('timestamptz', { nullable: true })
  originalDescentAt: Date | null;

  @Column('jsonb', { nullable: true })
  position: PositionReadings | null;

  /** The time of the position, capped at its time of receipt. */
  @Column('timestamptz', { nullable: true })
  positionAt: Date | null;

  /** The time of the position by the phone's clock, which orders positions. */
  @Column('timestamptz', { nullable: true })
  positionReportedAt: Date | null;

  /** The start of the period of sharing that the position belongs to. */
  @Column('timestamptz', { nullable: true })
  positionSharedSince: Date | null;
}
