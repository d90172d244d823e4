import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { User } from '../account/user.entity';
import type { Itinerary, Member, NoticeState, PlanRoute, PlanSource } from './planSchemas';

@Entity('plans')
@Index('plans_unforwarded_descent_idx', ['descendedAt'], {
  where: `notice_state <> 'descended' AND descended_at IS NOT NULL`,
})
export class Plan {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @Index('plans_user_id_idx')
  @ForeignKey(() => User, { name: 'plans_user_id_fkey', onDelete: 'CASCADE' })
  userId: string;

  @Column('text')
  title: string;

  @Column('timestamptz')
  startAt: Date;

  @Column('timestamptz')
  plannedDescentAt: Date;

  @Column('jsonb')
  members: Member[];

  @Column('text')
  leaderPhone: string;

  @Column('text')
  leaderAddress: string;

  @Column('text')
  gear: string;

  @Column('text')
  escapeNote: string;

  @Column('text')
  source: PlanSource;

  /** Up to several megabytes, and needed only to restore the plan: select it by name. */
  @Column('json', { select: false })
  route: PlanRoute;

  @Column('jsonb')
  itinerary: Itinerary;

  /** The time of the user's last change by the phone's clock. It names the version. */
  @Column('timestamptz')
  editedAt: Date;

  @Column('timestamptz')
  updatedAt: Date;

  @Column('text', { default: 'draft' })
  noticeState: NoticeState;

  @Column('text', { nullable: true })
  noticeRef: string | null;

  @Column('text', { nullable: true })
  noticeRefusalReason: string | null;

  /** The `editedAt` of the version that the notification system holds. */
  @Column('timestamptz', { nullable: true })
  filedEditedAt: Date | null;

  @Column('integer', { default: 0 })
  noticeRevision: number;

  /** True while a first filing has been sent without an answer, so the system may hold it. */
  @Column('boolean', { default: false })
  hasUnconfirmedFiling: boolean;

  /** Set on receipt of the report. `noticeState` is `descended` once the system has it too. */
  @Column('timestamptz', { nullable: true })
  descendedAt: Date | null;
}
