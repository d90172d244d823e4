import { z } from 'zod';

const MIN_INSTANT_MS = Date.UTC(1970, 0, 1);
const MAX_INSTANT_MS = Date.UTC(2200, 0, 1);

/** ISO 8601 allows larger offsets than PostgreSQL does. */
const UTC_OFFSET_PATTERN = /(Z|[+-](0\d|1[0-4]):\d\d)$/;

/** PostgreSQL stores neither character. With the `u` flag, a surrogate pair does not match. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** Every string that comes from a client uses this schema or a stricter one. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'Text must not contain a NUL character or an unpaired surrogate',
    );
}

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const uuidSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: uuidSchema });

/** An ISO 8601 instant that stays a string, for values stored inside jsonb. */
export const isoInstantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((text) => UTC_OFFSET_PATTERN.test(text), 'UTC offset must be under 15 hours')
  .refine((text) => {
    const instantMs = Date.parse(text);
    return instantMs >= MIN_INSTANT_MS && instantMs < MAX_INSTANT_MS;
  }, 'Instant must be in the years 1970 to 2199');

/** An ISO 8601 string on the wire, and a Date in handlers, in requests and responses alike. */
export const instantSchema = z.codec(isoInstantSchema, z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinateSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

/** Wide enough for a faulty GPS altitude, which must not cause a whole upload to be refused. */
export const elevationSchema = z.number().min(-100_000).max(100_000);
