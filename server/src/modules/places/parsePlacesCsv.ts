import { parse } from 'csv-parse/sync';
import { toHiragana } from 'wanakana';
import { z } from 'zod';

import { JAPAN_BOUNDING_BOX } from '../../geo/coordinate';
import { createTextSchema } from '../../http/fieldSchemas';
import { type PlaceFields, placeKindSchema } from './placeSchemas';

/** Accepted headers, as `normalizeHeader` leaves them. */
const HEADERS_BY_FIELD = {
  name: ['name', '名前', '名称', '山名', '山名山頂名'],
  reading: ['reading', 'かな', 'よみ', '読み', 'ふりがな', '山名よみ', '山名よみ山頂名よみ'],
  englishName: ['englishname', '英語名'],
  // Not 種別, which in GSI's list is the type of survey point.
  kind: ['kind'],
  lat: ['lat', 'latitude', '緯度'],
  lon: ['lon', 'lng', 'longitude', '経度'],
  elevationM: ['elevationm', 'elevation', '標高', '標高m', '標高値m'],
};
const REQUIRED_FIELDS = ['name', 'lat', 'lon', 'elevationM'];
const DELIMITERS = [',', '\t', ';'];
const [WEST, SOUTH, EAST, NORTH] = JAPAN_BOUNDING_BOX;

/** GSI writes a massif's peak as 富士山<剣ヶ峯>, and sometimes leaves out the closing bracket. */
const nameSchema = createTextSchema(120).transform((name) =>
  name.replace(/\s*<([^>]*)>?/g, '（$1）').replace(/\s+/g, ' '),
);

function createNumberSchema(min: number, max: number) {
  return z
    .string('Required')
    .regex(/^[+-]?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i, 'Expected a number such as 1234.5')
    .transform((text) => Number(text.replaceAll(',', '')))
    .pipe(z.number().min(min).max(max));
}

const rowSchema = z.object({
  name: z.string('Required').pipe(nameSchema),
  reading: nameSchema.transform(convertKatakanaToHiragana).nullable().default(null),
  englishName: nameSchema.nullable().default(null),
  kind: z.string().toLowerCase().pipe(placeKindSchema).default('summit'),
  lat: createNumberSchema(SOUTH, NORTH),
  lon: createNumberSchema(WEST, EAST),
  elevationM: createNumberSchema(-200, 3800).transform(Math.round),
});

export interface RowError {
  lineNumber: number;
  message: string;
}

interface CsvRow {
  lineNumber: number;
  cells: string[];
}

/** Returns the valid rows and an error for each other row. Throws if the file has no header. */
export function parsePlacesCsv(text: string): { places: PlaceFields[]; errors: RowError[] } {
  const delimiter = findDelimiter(text);
  const rows = delimiter ? readRows(text, delimiter) : [];
  const headerIndex = rows.findIndex((row) => isHeader(row.cells));
  const header = rows[headerIndex];
  if (!header) {
    throw new Error(
      `No header row has the columns ${REQUIRED_FIELDS.join(', ')} (or 名前, 緯度, 経度, 標高)`,
    );
  }

  const fields = header.cells.map(findField);
  const places: PlaceFields[] = [];
  const errors: RowError[] = [];
  for (const { lineNumber, cells } of rows.slice(headerIndex + 1)) {
    // Even an empty extra cell can mean that an unquoted 3,180 has shifted the others.
    if (cells.length > fields.length) {
      const message = `Expected ${fields.length} cells, received ${cells.length}`;
      errors.push({ lineNumber, message });
      continue;
    }
    const values = Object.fromEntries(
      fields.flatMap((field, index) => (field && cells[index] ? [[field, cells[index]]] : [])),
    );
    const result = rowSchema.safeParse(values);
    if (result.success) places.push(result.data);
    else errors.push({ lineNumber, message: describeIssues(result.error, values) });
  }
  return { places, errors };
}

/** Returns the delimiter of the header row. Within a cell, the others are text. */
function findDelimiter(text: string): string | undefined {
  const lines = text.normalize('NFKC').split(/[\r\n]+/);
  return DELIMITERS.find((delimiter) => lines.some((line) => isHeader(line.split(delimiter))));
}

function readRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  parse(text, {
    delimiter,
    relax_column_count: true,
    trim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_records_with_empty_values: true,
    on_record(cells, { lines }) {
      // NFKC turns full-width digits and brackets into ASCII.
      rows.push({ lineNumber: lines, cells: cells.map((cell) => cell.normalize('NFKC').trim()) });
      return null;
    },
  });
  return rows;
}

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^\p{Letter}]/gu, '');
}

function findField(header: string): string | undefined {
  return Object.entries(HEADERS_BY_FIELD).find(([, headers]) =>
    headers.includes(normalizeHeader(header)),
  )?.[0];
}

function isHeader(cells: string[]): boolean {
  const fields = cells.map(findField);
  return REQUIRED_FIELDS.every((field) => fields.includes(field));
}

function convertKatakanaToHiragana(text: string): string {
  return toHiragana(text, { passRomaji: true, convertLongVowelMark: false });
}

function describeIssues(error: z.ZodError, values: Record<string, string>): string {
  return error.issues
    .map(({ path, message }) => {
      const field = String(path[0]);
      return `${field} ${JSON.stringify(values[field] ?? '')}: ${message}`;
    })
    .join('; ');
}
