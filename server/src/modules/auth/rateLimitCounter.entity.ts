import { Column, Entity, PrimaryColumn } from 'typeorm';

export const RATE_LIMIT_TABLE_NAME = 'rate_limits';

/** The row format of rate-limiter-flexible, which inserts by column order. */
@Entity(RATE_LIMIT_TABLE_NAME)
export class RateLimitCounter {
  @PrimaryColumn('varchar', { length: 255 })
  key: string;

  @Column('integer', { default: 0 })
  points: number;

  /** Epoch milliseconds of system time. */
  @Column('bigint', { nullable: true })
  expire: string | null;
}
