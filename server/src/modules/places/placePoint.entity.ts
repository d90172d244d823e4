import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

import type { PlaceKind } from './placeSchemas';

@Entity('places')
@Index('places_position_index', ['lat', 'lon'])
@Index('places_elevation_index', ['elevationM', 'id'])
export class PlacePoint {
  @PrimaryColumn('uuid')
  id: string;

  @Column('text')
  name: string;

  /** The pronunciation of `name` in hiragana. */
  @Column('text', { nullable: true })
  reading: string | null;

  @Column('text', { nullable: true })
  englishName: string | null;

  @Column('text')
  kind: PlaceKind;

  @Column('double precision')
  lat: number;

  @Column('double precision')
  lon: number;

  @Column('integer')
  elevationM: number;

  /** See `createSearchText`. */
  @Column('text', { select: false })
  searchText: string;
}
