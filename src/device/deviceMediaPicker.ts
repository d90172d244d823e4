import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { VideoThumbnail } from 'expo-video';

import {
  THUMBNAIL_SIDE_PX,
  type MediaPicker,
  type MediaSource,
  type PickedMedia,
} from '../services/mediaPicker';
import { extractVideoFrame } from './extractVideoFrame';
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

/** Encoding also applies the orientation and drops the metadata. */
async function saveJpeg(
  source: string | VideoThumbnail,
  { width, height }: { width: number; height: number },
  maxSidePx: number,
) {
  const context = ImageManipulator.manipulate(source);
  if (Math.max(width, height) > maxSidePx) {
    context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
  }
  // The garbage collector does not see the native bitmaps, which take tens of megabytes each.
  const image = await context.renderAsync().finally(() => context.release());
  const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
  return image.saveAsync(options).finally(() => image.release());
}

/** The server cannot read HEIC. */
async function preparePhoto(asset: ImagePicker.ImagePickerAsset) {
  const photo = await saveJpeg(asset.uri, asset, MAX_PHOTO_SIDE_PX);
  const thumbnail = await saveJpeg(photo.uri, photo, THUMBNAIL_SIDE_PX);
  return { kind: 'photo', uri: photo.uri, thumbnailUri: thumbnail.uri } as const;
}

/** A video that was just recorded is kept even if its frame cannot be read. */
async function prepareVideo({ uri }: ImagePicker.ImagePickerAsset) {
  try {
    const frame = await extractVideoFrame(uri, THUMBNAIL_SIDE_PX);
    const thumbnail = await saveJpeg(frame, frame, THUMBNAIL_SIDE_PX).finally(() =>
      frame.release(),
    );
    return { kind: 'video', uri, thumbnailUri: thumbnail.uri } as const;
  } catch (error) {
    console.warn(`Creating the thumbnail of ${uri} failed`, error);
    return { kind: 'video', uri, thumbnailUri: null } as const;
  }
}

async function prepareMedia(asset: ImagePicker.ImagePickerAsset): Promise<PickedMedia> {
  const media = await (asset.type === 'video' ? prepareVideo(asset) : preparePhoto(asset));
  const takenAt = readExifCaptureTime(asset.exif ?? {});
  return { ...media, sizeBytes: new File(media.uri).size, takenAt };
}

/** One at a time, because 30 decoded photos do not fit in memory. */
async function prepareAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<PickedMedia[]> {
  const items: PickedMedia[] = [];
  for (const asset of assets) items.push(await prepareMedia(asset));
  return items;
}

export const deviceMediaPicker: MediaPicker = {
  async pickMedia(source) {
    // The system's library picker needs no permission.
    if (source !== 'library' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }
    const result = await launchPicker(source);
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', items: await prepareAssets(result.assets) };
  },

  async takeInterruptedMedia() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`The picker failed: ${result.message}`);
    return prepareAssets(result?.assets ?? []);
  },
};
