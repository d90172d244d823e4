import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { Climb } from '../climbs/climb.entity';

/** The owner's backup of the GPS log. It never feeds the watcher page. */
@Entity('track_points')
export class TrackPoint {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Climb, { name: 'track_points_climb_id_fkey', onDelete: 'CASCADE' })
  climbId: string;

  @PrimaryColumn('timestamptz')
  t: Date;

  @Column('double precision')
  lat: number;

  @Column('double precision')
  lon: number;

  @Column('double precision', { nullable: true })
  altM: number | null;

  @Column('double precision')
  accuracyM: number;
}
