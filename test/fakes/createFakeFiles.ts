export function createFakeFiles(connectivity) {
  const files = {
    /** The size in bytes of each stored file, by path. */
    sizesByPath: new Map(),
    freeSpaceBytes: 32e9,

    downloadPng: jest.fn(async (url, path) => {
      if (!connectivity.isOnline()) throw new Error(`The fake network is offline: ${url}`);
      files.sizesByPath.set(path, 100_000);
      return 100_000;
    }),
    importFile: jest.fn(async (sourceUri, path) => {
      files.sizesByPath.set(path, 300_000);
      return 300_000;
    }),
    getUri: async (path) => (files.sizesByPath.has(path) ? `file:///documents/${path}` : null),
    appendChunk: jest.fn(async (form, fieldName, chunk) => {
      form.append(fieldName, JSON.stringify(chunk));
      return () => {};
    }),
    deleteFiles: async (paths) => paths.forEach((path) => files.sizesByPath.delete(path)),
    getFreeSpaceBytes: async () => files.freeSpaceBytes,
  };
  return files;
}
