import type { ProviderDependencies } from '../../src/context';
import { createDemoTileProvider, demoElevationProvider } from '../terrain/demoTerrainProviders';
import { createFakeAppleProvider } from './createFakeAppleProvider';
import { createFakeMailProvider } from './createFakeMailProvider';
import { createFakeNoticeProvider } from './createFakeNoticeProvider';
import { createFakeReceiptVerifier } from './createFakeReceiptVerifier';
import { createFakeWeatherProvider } from './createFakeWeatherProvider';

export type FakeProviders = ReturnType<typeof createFakeProviders>;

export function createFakeProviders(dependencies: ProviderDependencies) {
  return {
    tiles: createDemoTileProvider(dependencies),
    elevation: demoElevationProvider,
    mail: createFakeMailProvider(),
    apple: createFakeAppleProvider(),
    notice: createFakeNoticeProvider(),
    weather: createFakeWeatherProvider(dependencies),
    receipts: createFakeReceiptVerifier(),
  };
}
