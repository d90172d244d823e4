import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { User } from '../account/user.entity';

/** A tombstone. It keeps a phone that was offline from bringing the plan back. */
@Entity('deleted_plans')
export class DeletedPlan {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { name: 'deleted_plans_user_id_fkey', onDelete: 'CASCADE' })
  userId: string;

  @PrimaryColumn('uuid')
  id: string;
}
