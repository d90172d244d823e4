import type { Context } from '../../src/context';
import { importPlaces } from '../../src/modules/places/importPlaces';
import { DEMO_AREA } from '../terrain/demoArea';

export async function seedPlaces({ dataSource }: Context): Promise<void> {
  await importPlaces(dataSource, DEMO_AREA.places);
}
