import { z } from 'zod';

import {
  createTextSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
} from '../../http/fieldSchemas';

const noteFields = {
  text: createTextSchema(1000),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  at: instantSchema,
};

export const noteUploadSchema = z
  .object({ climbId: uuidSchema, ...noteFields })
  .meta({ id: 'NoteUpload' });

export const noteSchema = z.object({ id: z.string(), ...noteFields }).meta({ id: 'Note' });
