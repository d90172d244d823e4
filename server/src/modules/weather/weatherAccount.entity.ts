import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { User } from '../account/user.entity';

/** A user's account with the weather provider. Its password is never stored. */
@Entity('weather_accounts')
export class WeatherAccount {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { name: 'weather_accounts_user_id_fkey', onDelete: 'CASCADE' })
  userId: string;

  @Column('text', { unique: true })
  memberId: string;

  @Column('text')
  email: string;

  /** Null without a paid membership. */
  @Column('timestamptz', { nullable: true })
  expiresAt: Date | null;

  /** When the provider last reported `expiresAt`. */
  @Column('timestamptz')
  checkedAt: Date;
}
