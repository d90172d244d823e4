import type { ModuleDefinition } from '../serverModule';
import { Publication } from './publication.entity';
import { RecordDeletion } from './recordDeletion.entity';
import { createRecordPageRoutes } from './recordPageRoutes';
import { createRecordRoutes } from './recordRoutes';
import { TripRecord } from './tripRecord.entity';

export const recordsModule: ModuleDefinition = {
  entities: [TripRecord, RecordDeletion, Publication],
  create: (context) => ({
    routes: [...createRecordRoutes(context), ...createRecordPageRoutes(context)],
  }),
};
