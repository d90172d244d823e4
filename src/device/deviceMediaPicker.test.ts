import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { deviceMediaPicker } from './deviceMediaPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 2048 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  VideoExportPreset: {},
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const image = {
  saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }),
  release: jest.fn(),
};
const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };

async function pickFromLibrary(asset) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ type: 'image', uri: 'file:///photo.heic', width: 4032, height: 3024, ...asset }],
  });
  return (await deviceMediaPicker.pickMedia('library')).items[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue(context);
});

it('converts a HEIC photo to JPEG and releases its bitmap', async () => {
  expect(await pickFromLibrary({})).toEqual({
    kind: 'photo',
    uri: 'file:///converted.jpeg',
    sizeBytes: 2048,
    takenAt: null,
  });
  expect(context.resize).not.toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

it('scales a 48-megapixel photo down along its longer side', async () => {
  await pickFromLibrary({ width: 6048, height: 8064 });

  expect(context.resize).toHaveBeenCalledWith({ height: 4096 });
});

it('passes a video through', async () => {
  const media = await pickFromLibrary({ type: 'video', uri: 'file:///video.mp4' });

  expect(media).toMatchObject({ kind: 'video', uri: 'file:///video.mp4' });
});

it.each([
  [{ DateTimeOriginal: '2027:10:09 08:15:00' }, Date.parse('2027-10-08T23:15:00Z')],
  [
    { DateTimeOriginal: '2027:10:09 08:15:00', OffsetTimeOriginal: '+02:00' },
    Date.parse('2027-10-09T06:15:00Z'),
  ],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
])('reads the capture time in %j', async (exif, expectedTime) => {
  expect((await pickFromLibrary({ exif })).takenAt).toBe(expectedTime);
});

it('asks for no permission to use the library', async () => {
  await pickFromLibrary({});

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a refused camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceMediaPicker.pickMedia('photoCamera')).toEqual({ status: 'permissionDenied' });
});

it('reports a closed camera as cancelled', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceMediaPicker.pickMedia('videoCamera')).toEqual({ status: 'cancelled' });
});
