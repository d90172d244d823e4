import { clear, createStore, delMany, get, set } from 'idb-keyval';

import type { FileStore } from '../../../src/services/files';
import { phoneStore } from '../simulator/phoneStore';
import { assertOnline } from './previewNetwork';

const blobStore = createStore('preview-files', 'blobs');
const objectUrlsByPath = new Map<string, string>();

function revokeObjectUrl(path: string): void {
  const objectUrl = objectUrlsByPath.get(path);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlsByPath.delete(path);
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return response.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<number> {
  await set(path, blob, blobStore);
  revokeObjectUrl(path);
  return blob.size;
}

export function clearPreviewFiles(): Promise<void> {
  return clear(blobStore);
}

/** Keeps each file as a Blob in IndexedDB. */
export const previewFiles: FileStore = {
  async downloadPng(url, path) {
    assertOnline();
    const blob = await fetchBlob(url);
    if (blob.type !== 'image/png') throw new Error(`GET ${url} returned ${blob.type}, not a PNG`);
    return writeBlob(path, blob);
  },

  importFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),

  async getUri(path) {
    const blob = await get<Blob>(path, blobStore);
    if (!blob) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },

  async appendChunk(form, fieldName, { path, offsetBytes, lengthBytes }) {
    const blob = await get<Blob>(path, blobStore);
    if (!blob) throw new Error(`No file exists at ${path}`);
    form.append(fieldName, blob.slice(offsetBytes, offsetBytes + lengthBytes), 'chunk');
    return () => {};
  },

  async deleteFiles(paths) {
    await delMany(paths, blobStore);
    paths.forEach(revokeObjectUrl);
  },

  getFreeSpaceBytes: async () => phoneStore.getState().freeSpaceBytes,
};
