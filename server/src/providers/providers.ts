import type { ProviderDependencies } from '../context';
import type { Environment } from '../environment';
import type { AppleProvider } from './apple/appleProvider';
import { createAppleProvider } from './apple/createAppleProvider';
import { createElevationProvider } from './elevation/createElevationProvider';
import type { ElevationProvider } from './elevation/elevationProvider';
import { createMailProvider } from './mail/createMailProvider';
import type { MailProvider } from './mail/mailProvider';
import { createNoticeProvider } from './notice/createNoticeProvider';
import type { NoticeProvider } from './notice/noticeProvider';
import { createReceiptVerifier } from './receipts/createReceiptVerifier';
import type { ReceiptVerifier } from './receipts/receiptVerifier';
import { createTileProvider } from './tiles/createTileProvider';
import type { TileProvider } from './tiles/tileProvider';
import { createWeatherProvider } from './weather/createWeatherProvider';
import type { WeatherProvider } from './weather/weatherProvider';

/** The outside services. A provider that is not configured is null. */
export interface Providers {
  tiles: TileProvider;
  elevation: ElevationProvider;
  mail: MailProvider | null;
  apple: AppleProvider | null;
  notice: NoticeProvider | null;
  weather: WeatherProvider | null;
  receipts: ReceiptVerifier | null;
}

export function createProviders(
  environment: Environment,
  dependencies: ProviderDependencies,
): Providers {
  return {
    tiles: createTileProvider(environment, dependencies),
    elevation: createElevationProvider(environment, dependencies),
    mail: createMailProvider(environment),
    apple: createAppleProvider(environment, dependencies),
    notice: createNoticeProvider(environment),
    weather: createWeatherProvider(environment),
    receipts: createReceiptVerifier(),
  };
}
