import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import type { ProviderForecast } from '../../providers/weather/weatherProvider';
import { PlacePoint } from '../places/placePoint.entity';

/** The provider's latest reply for a place, shared by all users. */
@Entity('forecasts')
export class CachedForecast {
  @PrimaryColumn('uuid')
  @ForeignKey(() => PlacePoint, { name: 'forecasts_place_id_fkey', onDelete: 'CASCADE' })
  placeId: string;

  @Column('timestamptz')
  fetchedAt: Date;

  /** Null when the provider has no forecast for the place. */
  @Column('jsonb', { nullable: true })
  reply: ProviderForecast | null;
}
