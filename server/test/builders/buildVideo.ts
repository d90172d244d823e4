export const VIDEO_LOCATION = '+36.2820+137.6606/';

function buildBox(type: string, ...parts: (Buffer | string)[]): Buffer {
  const payload = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([encodeIntegers(payload.length + 8), Buffer.from(type, 'latin1'), payload]);
}

function encodeIntegers(...values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

function buildTrack(handlerType: string, offset: number, sampleSize: number): Buffer {
  const sampleTable = buildBox(
    'stbl',
    buildBox('stsc', encodeIntegers(0, 1, 1, 1, 1)),
    buildBox('stsz', encodeIntegers(0, 0, 1, sampleSize)),
    buildBox('stco', encodeIntegers(0, 1, offset)),
  );
  const handler = buildBox('hdlr', encodeIntegers(0, 0), handlerType);
  return buildBox('trak', buildBox('mdia', handler, buildBox('minf', sampleTable)));
}

/** An MP4 container around `frames`. With `hasLocation`, it has one in each place cameras use. */
export function buildVideo(frames: Buffer, { hasLocation = false } = {}): Buffer {
  const fileType = buildBox('ftyp', 'isom', encodeIntegers(0));
  const framesOffset = fileType.length + 8;
  const videoTrack = buildTrack('vide', framesOffset, frames.length);
  if (!hasLocation) {
    return Buffer.concat([fileType, buildBox('mdat', frames), buildBox('moov', videoTrack)]);
  }
  return Buffer.concat([
    fileType,
    buildBox('mdat', frames, VIDEO_LOCATION),
    buildBox(
      'moov',
      videoTrack,
      buildTrack('meta', framesOffset + frames.length, VIDEO_LOCATION.length),
      buildBox('udta', buildBox('©xyz', VIDEO_LOCATION)),
      buildBox('meta', buildBox('ilst', VIDEO_LOCATION)),
    ),
    buildBox('uuid', `<x:xmpmeta>${VIDEO_LOCATION}</x:xmpmeta>`),
  ]);
}
