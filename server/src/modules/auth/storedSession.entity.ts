import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { User } from '../account/user.entity';

/** Has no expiry, because signing in again needs a signal that a climber may not have. */
@Entity('sessions')
export class StoredSession {
  /** The SHA-256 digest of the bearer token, in hexadecimal. */
  @PrimaryColumn('text')
  tokenHash: string;

  @Column('uuid')
  @Index('sessions_user_id_idx')
  @ForeignKey(() => User, { name: 'sessions_user_id_fkey', onDelete: 'CASCADE' })
  userId: string;

  @Column('timestamptz')
  createdAt: Date;
}
