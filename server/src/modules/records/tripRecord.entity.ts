import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { Climb } from '../climbs/climb.entity';
import type { Passage, RecordUpload } from './recordSchemas';

@Entity('trip_records')
@Index('trip_records_user_id_idx', ['userId', 'id'])
export class TripRecord {
  /** The id of the climb. */
  @PrimaryColumn('uuid')
  @ForeignKey(() => Climb, { name: 'trip_records_id_fkey', onDelete: 'CASCADE' })
  id: string;

  @Column('uuid')
  userId: string;

  @Column('text')
  title: string;

  @Column('text')
  body: string;

  @Column('text')
  visibility: RecordUpload['visibility'];

  @Column('text')
  state: RecordUpload['state'];

  @Column('timestamptz', { nullable: true })
  publishedAt: Date | null;

  @Column('timestamptz')
  updatedAt: Date;

  /** The start of the part that is kept, which can be after the start of the climb. */
  @Column('timestamptz')
  startedAt: Date;

  @Column('timestamptz')
  endedAt: Date;

  @Column('double precision')
  distanceM: number;

  @Column('double precision')
  ascentM: number;

  @Column('double precision', { nullable: true })
  highestM: number | null;

  @Column('double precision')
  altitudeOffsetM: number;

  /** Not a foreign key, like the keys of `captions`: a record can arrive before its media. */
  @Column('uuid', { nullable: true })
  coverMediaId: string | null;

  @Column('jsonb')
  captions: Record<string, string>;

  @Column('jsonb')
  passages: Passage[];
}

export function isPublic(record: Pick<TripRecord, 'state' | 'visibility'>): boolean {
  return record.state === 'published' && record.visibility === 'public';
}

/** False for an instant in a part that the author has cut, which must appear nowhere in public. */
export function isKept(record: Pick<TripRecord, 'startedAt' | 'endedAt'>, instant: Date): boolean {
  return instant >= record.startedAt && instant <= record.endedAt;
}
