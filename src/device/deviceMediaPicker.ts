import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { MediaPicker, MediaSource, PickedMedia } from '../services/mediaPicker';
import { readExifCaptureTime } from './readExifCaptureTime';

const MAX_PHOTO_SIDE_PX = 4096;
const JPEG_QUALITY = 0.85;
const MAX_SELECTION_COUNT = 30;

// H.264 plays in every browser that opens a published record, unlike the iPhone's default HEVC.
const COMMON_OPTIONS: ImagePicker.ImagePickerOptions = {
  exif: true,
  videoExportPreset: ImagePicker.VideoExportPreset.H264_1920x1080,
};

function launchPicker(source: MediaSource): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      ...COMMON_OPTIONS,
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      selectionLimit: MAX_SELECTION_COUNT,
    });
  }
  const mediaTypes = source === 'photoCamera' ? 'images' : 'videos';
  return ImagePicker.launchCameraAsync({ ...COMMON_OPTIONS, mediaTypes });
}

/** The server cannot read HEIC. Encoding also applies the orientation and drops the metadata. */
async function convertToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
    context.resize(width >= height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX });
  }
  // The garbage collector does not see the native bitmaps, which take tens of megabytes each.
  const image = await context.renderAsync().finally(() => context.release());
  const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
  return (await image.saveAsync(options).finally(() => image.release())).uri;
}

async function toPickedMedia(asset: ImagePicker.ImagePickerAsset): Promise<PickedMedia> {
  const kind = asset.type === 'video' ? 'video' : 'photo';
  const uri = kind === 'photo' ? await convertToJpeg(asset) : asset.uri;
  const takenAt = readExifCaptureTime(asset.exif ?? {});
  return { kind, uri, sizeBytes: new File(uri).size, takenAt };
}

export const deviceMediaPicker: MediaPicker = {
  async pickMedia(source) {
    // The system's library picker needs no permission.
    if (source !== 'library' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }
    const result = await launchPicker(source);
    if (result.canceled) return { status: 'cancelled' };

    // One at a time, because 30 decoded photos do not fit in memory.
    const items: PickedMedia[] = [];
    for (const asset of result.assets) items.push(await toPickedMedia(asset));
    return { status: 'picked', items };
  },
};
