import type { DocumentPicker } from '../../../src/services/documentPicker';
import {
  THUMBNAIL_SIDE_PX,
  type MediaPicker,
  type PickedMedia,
} from '../../../src/services/mediaPicker';
import { drawRidgePhoto, recordRidgeVideo } from './previewCamera';
import { requestPreviewPermission } from './previewPermissions';

/** Resolves with no files when the user cancels. */
function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function encodeJpeg(image: ImageBitmapSource, maxSidePx = Infinity): Promise<Blob> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

/** Resolves with null when the browser cannot decode the video. */
function loadVideo(uri: string): Promise<HTMLVideoElement | null> {
  const video = Object.assign(document.createElement('video'), { src: uri, preload: 'auto' });
  return new Promise((resolve) => {
    video.requestVideoFrameCallback(() => resolve(video));
    video.addEventListener('error', () => resolve(null));
  });
}

async function createPickedMedia(source: Blob): Promise<PickedMedia> {
  const kind = source.type.startsWith('video/') ? 'video' : 'photo';
  const blob = kind === 'photo' && source.type !== 'image/jpeg' ? await encodeJpeg(source) : source;
  const uri = URL.createObjectURL(blob);
  const image = kind === 'photo' ? blob : await loadVideo(uri);
  const thumbnailUri = image && URL.createObjectURL(await encodeJpeg(image, THUMBNAIL_SIDE_PX));
  return { kind, uri, thumbnailUri, sizeBytes: blob.size, takenAt: null };
}

export const previewDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles({ accept: '', multiple: false });
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

export const previewMediaPicker: MediaPicker = {
  takeInterruptedMedia: async () => [],
  async pickMedia(source) {
    if (source === 'library') {
      const files = await chooseFiles({ accept: 'image/*,video/*', multiple: true });
      if (files.length === 0) return { status: 'cancelled' };
      return { status: 'picked', items: await Promise.all(files.map(createPickedMedia)) };
    }
    if ((await requestPreviewPermission('cameraPermission')) !== 'granted') {
      return { status: 'permissionDenied' };
    }
    const blob = await (source === 'photoCamera' ? drawRidgePhoto() : recordRidgeVideo());
    return { status: 'picked', items: [await createPickedMedia(blob)] };
  },
};
