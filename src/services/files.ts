export interface FileChunk {
  path: string;
  offsetBytes: number;
  lengthBytes: number;
}

/** Persistent files. Every `path` is relative to the app's document directory. */
export interface FileStore {
  /**
   * Saves `url` at `path` and returns its size in bytes. Rejects, and leaves nothing at `path`,
   * when the response is not a complete PNG.
   */
  downloadPng(url: string, path: string): Promise<number>;
  /** Copies a picker's temporary file to `path` and returns its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
  /** Returns a URI for an image or video component, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Adds part of a file to a multipart body. Call the returned function after the request. */
  appendChunk(form: FormData, fieldName: string, chunk: FileChunk): Promise<() => void>;
  /** Ignores missing files. It blocks the JavaScript thread, so pass small batches. */
  deleteFiles(paths: string[]): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
}
