import { constants, copyFile, type FileHandle, open } from 'node:fs/promises';

import type { MediaPaths } from './mediaFiles';
import {
  type Box,
  type ByteRange,
  createMalformedVideoError,
  findPayload,
  listChildBoxes,
  listSampleRanges,
  MAX_BOX_HEADER_BYTES,
  parseBoxHeader,
} from './mp4Boxes';

const MAX_MOVIE_BOX_BYTES = 32_000_000;
const MAX_TOP_LEVEL_BOX_COUNT = 50_000;
const MAX_DATA_CHUNK_COUNT = 100_000;
const ZEROS = Buffer.alloc(1 << 20);

/** The boxes that playback needs. Cameras write location to udta, meta, uuid and their own types. */
const KEPT_TOP_LEVEL_TYPES = ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'];
const KEPT_TYPES_BY_PARENT: Record<string, string[]> = {
  moov: ['mvhd', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'minf'],
};
const KEPT_HANDLER_TYPES = ['vide', 'soun'];

/**
 * Copies an MP4 or QuickTime upload without its metadata and its data tracks, which can hold a
 * whole GPS log. They become zeroed `free` boxes, so no offset moves and nothing is re-encoded.
 */
export async function processVideo(paths: MediaPaths): Promise<void> {
  await copyFile(paths.partial, paths.content, constants.COPYFILE_FICLONE);
  const file = await open(paths.content, 'r+');
  try {
    await eraseMetadata(file);
    await file.sync();
  } catch (error) {
    // Buffer throws a RangeError when a header or table is shorter than it declares.
    throw error instanceof RangeError ? createMalformedVideoError('a box is truncated') : error;
  } finally {
    await file.close();
  }
}

async function eraseMetadata(file: FileHandle): Promise<void> {
  const { size } = await file.stat();
  const boxes = await listTopLevelBoxes(file, size);
  const [movieBox, ...otherMovieBoxes] = boxes.filter((box) => box.type === 'moov');
  if (!movieBox || otherMovieBoxes.length > 0) {
    throw createMalformedVideoError('expected exactly one moov box');
  }
  if (movieBox.end - movieBox.start > MAX_MOVIE_BOX_BYTES) {
    throw createMalformedVideoError(`moov exceeds ${MAX_MOVIE_BOX_BYTES} bytes`);
  }

  const movieBytes = await readRange(file, movieBox);
  const movie = parseBoxHeader(movieBytes, { start: 0, end: movieBytes.length });
  const dataTracks = listDataTracks(movieBytes, movie);
  const sampleRanges = dataTracks.flatMap((track) => listSampleRanges(movieBytes, track));
  checkSampleRanges(sampleRanges, size);
  for (const range of sampleRanges) await writeZeros(file, range);

  for (const box of [...dataTracks, ...listMetadataBoxes(movieBytes, movie)]) {
    await eraseBox(file, box, movieBox.start);
  }
  for (const box of boxes) {
    if (!KEPT_TOP_LEVEL_TYPES.includes(box.type)) await eraseBox(file, box, 0);
  }
}

async function listTopLevelBoxes(file: FileHandle, size: number): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let start = 0; start + 8 <= size;) {
    const header = await readRange(file, { start, end: start + MAX_BOX_HEADER_BYTES });
    const box = parseBoxHeader(header, { start, end: size });
    if (boxes.push(box) > MAX_TOP_LEVEL_BOX_COUNT) {
      throw createMalformedVideoError(`it has over ${MAX_TOP_LEVEL_BOX_COUNT} boxes`);
    }
    start = box.end;
  }
  return boxes;
}

/** Returns the tracks that are neither picture nor sound. */
function listDataTracks(bytes: Buffer, movie: Box): Box[] {
  const children = listChildBoxes(bytes, movie);
  const tracks = children.filter((box) => box.type === 'trak');
  const getHandlerType = (track: Box) =>
    findPayload(bytes, track, ['mdia', 'hdlr'])?.toString('latin1', 8, 12) ?? '';
  if (!tracks.some((track) => getHandlerType(track) === 'vide')) {
    throw createMalformedVideoError('it has no video track');
  }
  const dataTracks = tracks.filter((track) => !KEPT_HANDLER_TYPES.includes(getHandlerType(track)));
  // The samples of a fragmented file are not in the sample table, so they could not be erased.
  if (dataTracks.length > 0 && children.some((box) => box.type === 'mvex')) {
    throw createMalformedVideoError('a fragmented file must not have data tracks');
  }
  return dataTracks;
}

function listMetadataBoxes(bytes: Buffer, parent: Box): Box[] {
  const keptTypes = KEPT_TYPES_BY_PARENT[parent.type];
  if (!keptTypes) return [];
  return listChildBoxes(bytes, parent).flatMap((box) =>
    keptTypes.includes(box.type) ? listMetadataBoxes(bytes, box) : [box],
  );
}

function checkSampleRanges(ranges: ByteRange[], fileSize: number): void {
  const totalBytes = ranges.reduce((sum, { start, end }) => sum + end - start, 0);
  if (totalBytes > fileSize || ranges.some(({ end }) => end > fileSize)) {
    throw createMalformedVideoError('its samples lie outside the file');
  }
  if (ranges.length > MAX_DATA_CHUNK_COUNT) {
    throw createMalformedVideoError(`its data tracks have over ${MAX_DATA_CHUNK_COUNT} chunks`);
  }
}

/** `baseOffset` is the position in the file that the offsets of `box` count from. */
async function eraseBox(file: FileHandle, box: Box, baseOffset: number): Promise<void> {
  await file.write('free', baseOffset + box.start + 4);
  await writeZeros(file, { start: baseOffset + box.payloadStart, end: baseOffset + box.end });
}

async function writeZeros(file: FileHandle, { start, end }: ByteRange): Promise<void> {
  for (let position = start; position < end;) {
    const length = Math.min(ZEROS.length, end - position);
    position += (await file.write(ZEROS, 0, length, position)).bytesWritten;
  }
}

async function readRange(file: FileHandle, { start, end }: ByteRange): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(end - start), 0, end - start, start);
  return buffer.subarray(0, bytesRead);
}
