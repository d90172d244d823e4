import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { Plan } from '../plans/plan.entity';
import type { WatchedClimb } from './shareSchemas';

export interface PlanDetails extends Pick<
  WatchedClimb,
  'title' | 'route' | 'partySize' | 'gear' | 'escapeNote'
> {
  startedAt: string;
  plannedDescentAt: string;
  plannedPointTimes: string[];
}

/** A filed plan as watchers last saw it before sharing was turned off. Later edits stay private. */
@Entity('shared_plans')
export class SharedPlan {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Plan, { name: 'shared_plans_plan_id_fkey', onDelete: 'CASCADE' })
  planId: string;

  @Column('jsonb')
  details: PlanDetails;
}
