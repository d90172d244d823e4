import { accountModule } from './account/accountModule';
import { authModule } from './auth/authModule';
import { climbsModule } from './climbs/climbsModule';
import { footprintsModule } from './footprints/footprintsModule';
import { healthModule } from './health/healthModule';
import { liveModule } from './live/liveModule';
import { mediaModule } from './media/mediaModule';
import { notesModule } from './notes/notesModule';
import { noticesModule } from './notices/noticesModule';
import { placesModule } from './places/placesModule';
import { plansModule } from './plans/plansModule';
import { purchasesModule } from './purchases/purchasesModule';
import { recordsModule } from './records/recordsModule';
import type { ModuleDefinition } from './serverModule';
import { shareModule } from './share/shareModule';
import { tilesModule } from './tiles/tilesModule';
import { trackPointsModule } from './trackPoints/trackPointsModule';
import { weatherModule } from './weather/weatherModule';
import { webAssetsModule } from './webAssets/webAssetsModule';

/** Express tries routes in this order, so the most frequently requested modules come first. */
export const MODULE_DEFINITIONS: ModuleDefinition[] = [
  liveModule,
  tilesModule,
  healthModule,
  placesModule,
  authModule,
  accountModule,
  plansModule,
  noticesModule,
  climbsModule,
  shareModule,
  webAssetsModule,
  trackPointsModule,
  notesModule,
  mediaModule,
  recordsModule,
  footprintsModule,
  weatherModule,
  purchasesModule,
];
