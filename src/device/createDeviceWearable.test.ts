import { requireOptionalNativeModule } from 'expo';

import { createDeviceWearable } from './createDeviceWearable';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: function File(directory, path) {
    this.uri = `${directory}/${path}`;
  },
}));

it('is null where the native module is not built', () => {
  requireOptionalNativeModule.mockReturnValue(null);

  expect(createDeviceWearable()).toBeNull();
});

it('passes a saved tile to the native module as a file URI', async () => {
  const putFile = jest.fn();
  requireOptionalNativeModule.mockReturnValue({ putFile });

  await createDeviceWearable().putFile('/shirube/map/tiles/15/1/2', 'tiles/base/15/1/2');

  expect(putFile).toHaveBeenCalledWith(
    '/shirube/map/tiles/15/1/2',
    'file:///documents/tiles/base/15/1/2',
  );
});
