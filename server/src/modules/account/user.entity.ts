import { Column, Entity, PrimaryColumn } from 'typeorm';

export type AuthProvider = 'email' | 'apple';

export type ShareIntervalMin = 5 | 10 | 15;

/** Every table with a user's data references this one with ON DELETE CASCADE. */
@Entity('users')
export class User {
  @PrimaryColumn('uuid')
  id: string;

  /** Lower case. Null when Apple supplied no verified address. */
  @Column('text', { nullable: true, unique: true })
  email: string | null;

  /** The method that created the account. */
  @Column('text')
  authProvider: AuthProvider;

  @Column('text', { nullable: true, unique: true })
  appleSubject: string | null;

  /** Kept only to be revoked when the account is deleted. */
  @Column('text', { nullable: true })
  appleRefreshToken: string | null;

  @Column('text', { default: '' })
  displayName: string;

  @Column('boolean', { default: false })
  noticeAccountLinked: boolean;

  @Column('timestamptz', { nullable: true })
  weatherEntitledUntil: Date | null;

  @Column('boolean', { default: false })
  adsRemoved: boolean;

  @Column('boolean', { default: false })
  shareEnabled: boolean;

  /** When `shareEnabled` was last set on a phone, which can be long before the server was told. */
  @Column('timestamptz')
  shareChangedAt: Date;

  @Column('smallint', { default: 5 })
  shareIntervalMin: ShareIntervalMin;

  @Column('text', { unique: true })
  shareToken: string;

  @Column('timestamptz')
  createdAt: Date;
}
