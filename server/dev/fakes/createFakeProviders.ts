import type { ProviderDependencies } from '../../src/context';
import { createDemoTileProvider, demoElevationProvider } from '../terrain/demoTerrainProviders';
import { createFakeAppleProvider } from './createFakeAppleProvider';
import { createFakeMailProvider } from './createFakeMailProvider';
import { createFakeNoticeProvider } from './createFakeNoticeProvider';
import { createFakeReceiptVerifier } from './createFakeReceiptVerifier';
import { createFakeWeatherProvider } from './createFakeWeatherProvider';

export type FakeProviders = ReturnType<typeof createFakeProviders>;

export function createFakeProviders(dependencies: ProviderDependencies) {
  function createFake<Fake>(factory: (dependencies: ProviderDependencies) => Fake): Fake {
    return factory(dependencies);
  }

  return {
    tiles: createFake(createDemoTileProvider),
    elevation: demoElevationProvider,
    mail: createFake(createFakeMailProvider),
    apple: createFake(createFakeAppleProvider),
    notice: createFake(createFakeNoticeProvider),
    weather: createFake(createFakeWeatherProvider),
    receipts: createFake(createFakeReceiptVerifier),
  };
}
