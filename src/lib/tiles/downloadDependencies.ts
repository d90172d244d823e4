import type { Api } from '../../api/api';
import type { Database } from '../../db/database';
import type { Clock } from '../../services/clock';
import type { Connectivity } from '../../services/connectivity';
import type { FileStore } from '../../services/files';
import type { PlaceCatalog } from '../places/createPlaceCatalog';

/** What downloading and deleting areas needs. The benchmark supplies it without the app. */
export interface DownloadDependencies {
  services: {
    api: Pick<Api, 'baseUrl'>;
    clock: Clock;
    connectivity: Pick<Connectivity, 'isOnline'>;
    files: Pick<FileStore, 'downloadPng' | 'deleteFiles' | 'getFreeSpaceBytes'>;
  };
  database: Database;
  places: Pick<PlaceCatalog, 'saveAreaPlaces'>;
}
