import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import type { PublicTrackPoint } from './recordSchemas';
import { TripRecord } from './tripRecord.entity';

/** What is derived from a record for the public. It exists exactly while the record is public. */
@Entity('publications')
@Index('publications_published_at_idx', ['publishedAt', 'id'])
@Index('publications_search_grams_idx', ['searchGrams'], { type: 'gin' })
export class Publication {
  @PrimaryColumn('uuid')
  @ForeignKey(() => TripRecord, { name: 'publications_id_fkey', onDelete: 'CASCADE' })
  id: string;

  @Column('timestamptz')
  publishedAt: Date;

  /** The search keys of the title and of the places on the track. */
  @Column('text', { select: false })
  searchText: string;

  /** The substrings of the keys with one to three characters. */
  @Column('text', { array: true, select: false })
  searchGrams: string[];

  /** The kept part of the track, downsampled. */
  @Column('json')
  track: PublicTrackPoint[];
}
