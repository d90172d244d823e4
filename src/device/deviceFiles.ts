import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import { SECOND_MS } from '../domain/time/instant';
import type { FileStore } from '../services/files';

const DOWNLOAD_TIMEOUT_MS = 30 * SECOND_MS;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** The type and checksum of the IEND chunk, with which every complete PNG ends. */
const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

declare global {
  interface FormData {
    /** React Native streams a part of this form from the file at `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function createTemporaryFile(): File {
  return new File(Paths.cache, `${randomUUID()}.tmp`);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** `File.slice` would read the whole file, which can be a 500 MB video. */
function readRange(file: File, offsetBytes: number, lengthBytes: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offsetBytes;
    return handle.readBytes(lengthBytes);
  } finally {
    handle.close();
  }
}

function hasBytesAt(file: File, offsetBytes: number, expectedBytes: number[]): boolean {
  const bytes = readRange(file, offsetBytes, expectedBytes.length);
  return expectedBytes.every((expectedByte, index) => bytes[index] === expectedByte);
}

function isCompletePng(file: File): boolean {
  const trailerOffsetBytes = file.size - PNG_TRAILER.length;
  return (
    trailerOffsetBytes >= PNG_SIGNATURE.length &&
    hasBytesAt(file, 0, PNG_SIGNATURE) &&
    hasBytesAt(file, trailerOffsetBytes, PNG_TRAILER)
  );
}

/** Writes through a temporary file, so that `path` never holds a partial one. Returns the size. */
async function saveAtomically(path: string, write: (file: File) => Promise<void>): Promise<number> {
  const temporaryFile = createTemporaryFile();
  // `move` changes the URI of the object that it is called on.
  const temporaryUri = temporaryFile.uri;
  try {
    await write(temporaryFile);
    const destination = getDocumentFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(destination, { overwrite: true });
    return destination.size;
  } finally {
    deleteIfPresent(new File(temporaryUri));
  }
}

async function downloadPngTo(file: File, url: string): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    await File.downloadFileAsync(url, file, { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
  if (!isCompletePng(file)) throw new Error(`GET ${url} did not return a complete PNG`);
}

export const deviceFiles: FileStore = {
  downloadPng: (url, path) => saveAtomically(path, (file) => downloadPngTo(file, url)),

  importFile: (sourceUri, path) => saveAtomically(path, (file) => new File(sourceUri).copy(file)),

  async getUri(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.uri : null;
  },

  async appendChunk(form, fieldName, { path, offsetBytes, lengthBytes }) {
    const bytes = readRange(getDocumentFile(path), offsetBytes, lengthBytes);
    const chunkFile = createTemporaryFile();
    chunkFile.create();
    chunkFile.write(bytes);
    form.append(fieldName, { uri: chunkFile.uri, name: 'chunk', type: 'application/octet-stream' });
    return () => deleteIfPresent(chunkFile);
  },

  deleteFiles: async (paths) => paths.map(getDocumentFile).forEach(deleteIfPresent),

  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};
