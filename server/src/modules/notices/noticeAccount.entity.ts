import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { User } from '../account/user.entity';

/** The user's account with the notification system. */
@Entity('notice_accounts')
export class NoticeAccount {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { name: 'notice_accounts_user_id_fkey', onDelete: 'CASCADE' })
  userId: string;

  @Column('text')
  accountId: string;
}
