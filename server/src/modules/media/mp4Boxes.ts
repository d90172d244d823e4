import { UnsupportedMediaError } from './unsupportedMediaError';

export const MAX_BOX_HEADER_BYTES = 16;
const MAX_CHILD_BOX_COUNT = 1000;

/** A range of byte offsets, without `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A box of the ISO base media file format, which MP4 and QuickTime share. */
export interface Box extends ByteRange {
  type: string;
  payloadStart: number;
}

export function createMalformedVideoError(reason: string): UnsupportedMediaError {
  return new UnsupportedMediaError(`The video is malformed: ${reason}`);
}

/** Parses the header of the box that starts at `range.start` and must end within `range`. */
export function parseBoxHeader(header: Buffer, range: ByteRange): Box {
  const declaredSize = header.readUInt32BE(0);
  const hasLargeSize = declaredSize === 1;
  const size = hasLargeSize ? Number(header.readBigUInt64BE(8)) : declaredSize;
  const payloadStart = range.start + (hasLargeSize ? 16 : 8);
  const end = declaredSize === 0 ? range.end : range.start + size;
  if (end < payloadStart || end > range.end) {
    throw createMalformedVideoError(`the box at offset ${range.start} has the size ${size}`);
  }
  return { type: header.toString('latin1', 4, 8), start: range.start, payloadStart, end };
}

export function listChildBoxes(bytes: Buffer, parent: Box): Box[] {
  const boxes: Box[] = [];
  // QuickTime may end a list of boxes with four zero bytes.
  for (let start = parent.payloadStart; start + 8 <= parent.end;) {
    const box = parseBoxHeader(bytes.subarray(start), { start, end: parent.end });
    if (boxes.push(box) > MAX_CHILD_BOX_COUNT) {
      throw createMalformedVideoError(`${parent.type} has over ${MAX_CHILD_BOX_COUNT} boxes`);
    }
    start = box.end;
  }
  return boxes;
}

/** Returns the payload of the descendant of `parent` that `types` leads to. */
export function findPayload(bytes: Buffer, parent: Box, types: string[]): Buffer | undefined {
  const box = types.reduce<Box | undefined>(
    (current, type) =>
      current && listChildBoxes(bytes, current).find((child) => child.type === type),
    parent,
  );
  return box && bytes.subarray(box.payloadStart, box.end);
}

/** Returns the file ranges that hold a track's samples, from its sample table. */
export function listSampleRanges(bytes: Buffer, track: Box): ByteRange[] {
  const findTable = (type: string) => findPayload(bytes, track, ['mdia', 'minf', 'stbl', type]);
  const largeOffsets = findTable('co64');
  const offsets = largeOffsets ?? findTable('stco');
  const runs = findTable('stsc');
  const sizes = findTable('stsz');
  if (!offsets || !runs || !sizes) throw createMalformedVideoError('a track has no sample table');

  const uniformSampleSize = sizes.readUInt32BE(4);
  const ranges: ByteRange[] = [];
  let runIndex = 0;
  let sampleIndex = 0;
  for (let chunkIndex = 0; chunkIndex < offsets.readUInt32BE(4); chunkIndex++) {
    // A run is three 32-bit fields: its first chunk counted from 1, samples a chunk, and a format.
    const hasNextRun = runIndex + 1 < runs.readUInt32BE(4);
    if (hasNextRun && runs.readUInt32BE(8 + (runIndex + 1) * 12) <= chunkIndex + 1) runIndex++;
    const sampleCount = runs.readUInt32BE(12 + runIndex * 12);
    const start = largeOffsets
      ? Number(offsets.readBigUInt64BE(8 + chunkIndex * 8))
      : offsets.readUInt32BE(8 + chunkIndex * 4);
    let end = start + uniformSampleSize * sampleCount;
    for (let count = 0; uniformSampleSize === 0 && count < sampleCount; count++) {
      end += sizes.readUInt32BE(12 + sampleIndex++ * 4);
    }
    ranges.push({ start, end });
  }
  return ranges;
}
