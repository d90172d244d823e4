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

/** Every factory has this signature, and may leave out the parameters that it does not use. */
type ProviderFactories = {
  [Name in keyof Providers]: (
    environment: Environment,
    dependencies: ProviderDependencies,
  ) => Providers[Name];
};

const FACTORIES: ProviderFactories = {
  tiles: createTileProvider,
  elevation: createElevationProvider,
  mail: createMailProvider,
  apple: createAppleProvider,
  notice: createNoticeProvider,
  weather: createWeatherProvider,
  receipts: createReceiptVerifier,
};

export function createProviders(
  environment: Environment,
  dependencies: ProviderDependencies,
): Providers {
  return {
    tiles: FACTORIES.tiles(environment, dependencies),
    elevation: FACTORIES.elevation(environment, dependencies),
    mail: FACTORIES.mail(environment, dependencies),
    apple: FACTORIES.apple(environment, dependencies),
    notice: FACTORIES.notice(environment, dependencies),
    weather: FACTORIES.weather(environment, dependencies),
    receipts: FACTORIES.receipts(environment, dependencies),
  };
}
