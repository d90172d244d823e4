import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';

import { deviceMediaPicker } from './deviceMediaPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 2048 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  VideoExportPreset: {},
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const image = {
  saveAsync: async ({ format }) => ({
    uri: `file:///converted.${format}`,
    width: 4032,
    height: 3024,
  }),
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
    thumbnailUri: 'file:///converted.jpeg',
    sizeBytes: 2048,
    takenAt: null,
  });
  expect(image.release).toHaveBeenCalled();
});

it('prepares the photo that Android kept after ending the app', async () => {
  const asset = { type: 'image', uri: 'file:///photo.jpg', width: 4032, height: 3024 };
  ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceMediaPicker.takeInterruptedMedia()).toMatchObject([{ kind: 'photo' }]);
});

it('scales only the thumbnail of a 12-megapixel photo', async () => {
  await pickFromLibrary({});

  expect(context.resize.mock.calls).toEqual([[{ width: 960 }]]);
});

it('scales a 48-megapixel photo down along its longer side', async () => {
  await pickFromLibrary({ width: 6048, height: 8064 });

  expect(context.resize).toHaveBeenCalledWith({ height: 4096 });
});

describe('a video', () => {
  const frame = { width: 960, height: 540, release: jest.fn() };

  /** As on iOS, the player has no frame until it has emitted its first event. */
  function mockPlayer(eventName, payload = {}) {
    let frames = [];
    const player = {
      addListener(name, listener) {
        if (name !== eventName) return;
        setImmediate(() => {
          frames = [frame];
          listener(payload);
        });
      },
      generateThumbnailsAsync: async () => frames,
      release: jest.fn(),
    };
    createVideoPlayer.mockReturnValue(player);
    return player;
  }

  it('gets its first frame as a thumbnail, and the player is released', async () => {
    const player = mockPlayer('sourceLoad');

    const media = await pickFromLibrary({ type: 'video', uri: 'file:///video.mp4' });

    expect(media).toMatchObject({
      uri: 'file:///video.mp4',
      thumbnailUri: 'file:///converted.jpeg',
    });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(frame);
    expect(player.release).toHaveBeenCalled();
  });

  it('is kept without a thumbnail when the player cannot load it', async () => {
    mockPlayer('statusChange', { status: 'error' });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    const media = await pickFromLibrary({ type: 'video', uri: 'file:///video.mp4' });

    expect(media).toMatchObject({ kind: 'video', uri: 'file:///video.mp4', thumbnailUri: null });
  });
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
