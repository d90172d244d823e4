import { XMLParser } from 'fast-xml-parser';

import { GpxError, MAX_GPX_POINT_COUNT } from './gpxError';

const POINT_TAGS = ['trkpt', 'rtept', 'wpt'];

export type XmlElement = Record<string, unknown>;

function isElement(node: unknown): node is XmlElement {
  return typeof node === 'object' && node !== null;
}

/** Returns the children named `tag`. An empty child has no properties. */
export function getChildren(parent: XmlElement, tag: string): XmlElement[] {
  const value = parent[tag];
  if (value === undefined) return [];
  const nodes: unknown[] = Array.isArray(value) ? value : [value];
  return nodes.map((node) => (isElement(node) ? node : {}));
}

/** Returns the trimmed text of a child or an attribute, or null when it is absent or blank. */
export function getText(parent: XmlElement, key: string): string | null {
  const node = parent[key];
  // A child with attributes is an element that holds its text.
  const value = isElement(node) ? node['#text'] : node;
  return (typeof value === 'string' && value.trim()) || null;
}

/** Returns a callback that stops the parser at the first point over the limit. */
function createPointCounter() {
  const countsByTag = new Map(POINT_TAGS.map((tag) => [tag, 0]));
  return (tag: string) => {
    const count = countsByTag.get(tag);
    if (count === MAX_GPX_POINT_COUNT) throw new GpxError('tooManyPoints');
    if (count !== undefined) countsByTag.set(tag, count + 1);
    return tag;
  };
}

function parseDocument(text: string): unknown {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    jPath: false,
    stopNodes: ['..extensions'],
    updateTag: createPointCounter(),
  });
  try {
    return parser.parse(text);
  } catch (cause) {
    throw cause instanceof GpxError ? cause : new GpxError('unreadable', { cause });
  }
}

/** Returns the `gpx` root element of `text`. Throws a GpxError for anything else. */
export function parseGpxElement(text: string): XmlElement {
  // The parser accepts unbalanced tags, and its validator doubles the time. With a truncated file
  // or a stray closing tag, the end marker is not a child of the wrapper.
  const document = parseDocument(`<wrapper>${text}<endMarker/></wrapper>`);
  const [wrapper] = isElement(document) ? getChildren(document, 'wrapper') : [];
  const [root] = wrapper && 'endMarker' in wrapper ? getChildren(wrapper, 'gpx') : [];
  if (!root) throw new GpxError('unreadable');
  return root;
}
