import type { DocumentPicker } from '../../../src/services/documentPicker';
import type { MediaPicker, PickedMedia } from '../../../src/services/mediaPicker';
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

async function convertToJpeg(image: Blob): Promise<Blob> {
  if (image.type === 'image/jpeg') return image;
  const bitmap = await createImageBitmap(image);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

async function createPickedMedia(source: Blob): Promise<PickedMedia> {
  const kind = source.type.startsWith('video/') ? 'video' : 'photo';
  const blob = kind === 'photo' ? await convertToJpeg(source) : source;
  return { kind, uri: URL.createObjectURL(blob), sizeBytes: blob.size, takenAt: null };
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
