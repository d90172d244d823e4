import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { Climb } from '../climbs/climb.entity';
import type { MediaKind } from './mediaSchemas';

@Entity('media_items')
@Index('media_items_climb_id_idx', ['climbId'])
export class MediaItem {
  /** The upload's `remoteKey`. */
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Climb, { name: 'media_items_climb_id_fkey', onDelete: 'CASCADE' })
  climbId: string;

  /** The owner of the climb, whose directory holds the files. */
  @Column('uuid')
  userId: string;

  @Column('text')
  kind: MediaKind;

  @Column('integer')
  sizeBytes: number;

  @Column('timestamptz')
  takenAt: Date;

  @Column('double precision', { nullable: true })
  lat: number | null;

  @Column('double precision', { nullable: true })
  lon: number | null;

  /** True once every byte has arrived and the content is checked and free of location metadata. */
  @Column('boolean')
  isComplete: boolean;

  /** The server makes a photo's thumbnail. The phone sends a video's, after the video. */
  @Column('boolean')
  hasThumbnail: boolean;

  /** The secret that signs the owner's URLs. */
  @Column('text')
  signingKey: string;

  @Column('timestamptz')
  createdAt: Date;
}
