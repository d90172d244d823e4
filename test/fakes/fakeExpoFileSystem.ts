import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'shirube-files-'));

export const Paths = {
  cache: path.join(rootDirectory, 'cache'),
  document: path.join(rootDirectory, 'document'),
};

export const FileMode = { ReadOnly: 'r' };

beforeEach(() => Object.values(Paths).forEach((uri) => fs.mkdirSync(uri, { recursive: true })));
afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

/** expo-file-system's File on a temporary directory, with paths as URIs. */
export class File {
  static downloadFileAsync = jest.fn();

  constructor(...segments) {
    this.uri = path.join(...segments);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  get size() {
    return fs.statSync(this.uri).size;
  }

  get parentDirectory() {
    const directory = path.dirname(this.uri);
    return { create: ({ intermediates }) => fs.mkdirSync(directory, { recursive: intermediates }) };
  }

  create() {
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }

  write(bytes) {
    fs.writeFileSync(this.uri, bytes);
  }

  delete() {
    fs.unlinkSync(this.uri);
  }

  async copy(destination) {
    fs.copyFileSync(this.uri, destination.uri, fs.constants.COPYFILE_EXCL);
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} exists`);
    fs.renameSync(this.uri, destination.uri);
    this.uri = destination.uri;
  }

  open() {
    const bytes = fs.readFileSync(this.uri);
    const handle = {
      offset: 0,
      readBytes: (length) => bytes.subarray(handle.offset, handle.offset + length),
      close() {},
    };
    return handle;
  }
}
