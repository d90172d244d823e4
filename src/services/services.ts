import type { ComponentType } from 'react';

import type { Api } from '../api/api';
import type { AppleSignIn } from './appleSignIn';
import type { BackgroundTask } from './backgroundTask';
import type { Battery } from './battery';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './files';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { MediaPicker } from './mediaPicker';
import type { NotificationService } from './notifications';
import type { Printer } from './printer';
import type { SqlConnection } from './sqlConnection';
import type { SystemSettings } from './systemSettings';
import type { TokenStore } from './tokenStore';
import type { Wearable } from './wearable';

/** Everything that an entry point chooses. */
export interface Services {
  api: Api;
  appleSignIn: AppleSignIn;
  backgroundTask: BackgroundTask;
  battery: Battery;
  /** Null in a build without a store. */
  billing: Billing | null;
  clock: Clock;
  connectivity: Connectivity;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documentPicker: DocumentPicker;
  files: FileStore;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  mediaPicker: MediaPicker;
  notifications: NotificationService;
  openDatabase(): Promise<SqlConnection>;
  printer: Printer;
  systemSettings: SystemSettings;
  tokenStore: TokenStore;
  /** Null on iOS, which cannot pair with Wear OS. */
  wearable: Wearable | null;
}
