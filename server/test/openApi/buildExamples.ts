import document from '../../openapi.json';

/** Every free-text field of an example holds this, so a response that contains it is a leak. */
export const PRIVATE_TEXT = 'confidential';

const EXAMPLES_BY_NAME = {
  lat: 36.25,
  lon: 137.65,
  z: 9,
  x: 1,
  y: 1,
  bbox: '137,36,138,37',
  fileName: 'favicon.svg',
  code: '123456',
  email: 'climber@example.com',
  offsetBytes: 0,
  sizeBytes: 100,
  cursor: undefined,
  signature: undefined,
};

const INVALID_TEXTS = ['', 'a\u0000b', 'a\ud800', `%_'"\\`, 'a'.repeat(3000), 7];
const INVALID_NUMBERS = [-1, 0.5, 2 ** 31, 1e300, 5e-324, 'NaN'];
const INVALID_INSTANTS = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2199-12-30T23:59:59.999999999+23:59',
];

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => {
    const [mediaType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    const describeParameters = (location) => ({
      type: 'object',
      properties: Object.fromEntries(
        (operation.parameters ?? [])
          .filter((parameter) => parameter.in === location)
          .map((parameter) => [parameter.name, parameter.schema]),
      ),
    });
    const properties = { params: describeParameters('path'), query: describeParameters('query') };
    return {
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      mediaType,
      requiresSession: operation.security.length === 1,
      schema: {
        type: 'object',
        properties: { ...properties, ...(content && { body: content.schema }) },
      },
    };
  }),
);

/** Follows references, and takes the first alternative of a union. */
function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').pop()]);
  const [alternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (alternative) return resolveSchema(alternative);
  if (schema.allOf) {
    const parts = schema.allOf.map(resolveSchema);
    return { ...parts[0], properties: Object.assign({}, ...parts.map((part) => part.properties)) };
  }
  return { ...schema, type: [schema.type].flat()[0] };
}

/** Builds a valid value with every optional field, in which every UUID is `id`. */
export function buildExample(unresolvedSchema, id: string, name = '') {
  const schema = resolveSchema(unresolvedSchema);
  // A climb that has an end time must be finished.
  if (schema.enum) return schema.enum.includes('finished') ? 'finished' : schema.enum[0];
  if (name in EXAMPLES_BY_NAME) return EXAMPLES_BY_NAME[name];

  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, property]) => [
          key,
          buildExample(property, id, key),
        ]),
      );
    case 'array':
      return schema.prefixItems
        ? schema.prefixItems.map((item) => buildExample(item, id))
        : Array.from({ length: schema.minItems || 1 }, () => buildExample(schema.items, id));
    case 'boolean':
      return true;
    case 'number':
    case 'integer':
      return Math.max(schema.minimum ?? 0, name.endsWith('Index') || name === 'seq' ? 0 : 1);
    default: {
      const examplesByFormat = {
        uuid: id,
        'date-time': '2026-07-31T20:30:00.000Z',
        binary: new Blob([Buffer.from('ffd8ff', 'hex')]),
      };
      return examplesByFormat[schema.format] ?? PRIVATE_TEXT;
    }
  }
}

function listInvalidValues(value) {
  if (typeof value === 'number') return INVALID_NUMBERS;
  if (typeof value === 'boolean' || value instanceof Blob) return ['yes'];
  if (Array.isArray(value)) return [[], {}];
  if (typeof value === 'object') return [[], { 'a\u0000': 'a\u0000' }];
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return INVALID_INSTANTS;
  return /^[\da-f-]{36}$/.test(value) ? ['a\u0000b', '0'.repeat(36)] : INVALID_TEXTS;
}

/** Returns copies of `example`, each with one field at any depth replaced by an extreme value. */
export function listMutations(example) {
  if (typeof example !== 'object' || example instanceof Blob) return [];
  return Object.entries(example).flatMap(([key, child]) => {
    const replacements = [null, ...listInvalidValues(child)].map((value) => ({
      label: `=${JSON.stringify(value).slice(0, 40)}`,
      value,
    }));
    return [...replacements, ...listMutations(child)].map(({ label, value }) => ({
      label: `.${key}${label}`,
      value: Object.assign(Array.isArray(example) ? [...example] : { ...example }, {
        [key]: value,
      }),
    }));
  });
}
