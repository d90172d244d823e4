import { XMLParser } from 'fast-xml-parser';

import { GpxError, MAX_GPX_POINT_COUNT } from './gpxError';

const POINT_TAGS = ['trkpt', 'rtept', 'wpt'];

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

/** Comments, CDATA delimiters, and the extensions, which can hold any tag. */
const IGNORED_MARKUP_PATTERN =
  /<!--[^]*?-->|<!\[CDATA\[|\]\]>|<(?:\w+:)?extensions>[^]*extensions>/g;
const ELEVATION_PATTERN = /<(?:\w+:)?ele(?:\s[^<>]*)?>([^<]*)/;
const TIME_PATTERN = /<(?:\w+:)?time(?:\s[^<>]*)?>([^<]*)/;

/** The parser's ordered form: `{ [tag]: childNodes, ':@': attributes }` or `{ '#text': text }`. */
type XmlNode = Record<string, unknown>;

export interface XmlElement {
  attributes: unknown;
  childNodes: XmlNode[];
}

export type PointTexts = Record<'elevation' | 'time' | 'name', string | null>;

function isNodeList(value: unknown): value is XmlNode[] {
  return Array.isArray(value);
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function getChildren(parent: XmlElement, tag: string): XmlElement[] {
  const children: XmlElement[] = [];
  for (const node of parent.childNodes) {
    const childNodes = node[tag];
    if (isNodeList(childNodes)) children.push({ attributes: node[ATTRIBUTES_KEY], childNodes });
  }
  return children;
}

/** Returns the trimmed text of the first child named `tag`, or null when it is absent or blank. */
export function getChildText(parent: XmlElement, tag: string): string | null {
  const childNodes = parent.childNodes.find((node) => tag in node)?.[tag];
  if (!isNodeList(childNodes)) return null;
  // A comment or a CDATA section splits the text into several nodes.
  return childNodes.reduce((text, node) => `${text}${node[TEXT_KEY] ?? ''}`, '').trim() || null;
}

/** Returns the texts of a `trkpt`, whose content the parser leaves as it is in the file. */
export function getTrackPointTexts({ childNodes }: XmlElement): PointTexts {
  const content = `${childNodes[0]?.[TEXT_KEY] ?? ''}`.replace(IGNORED_MARKUP_PATTERN, '');
  return {
    elevation: ELEVATION_PATTERN.exec(content)?.[1]?.trim() || null,
    time: TIME_PATTERN.exec(content)?.[1]?.trim() || null,
    name: null,
  };
}

export function getPointTexts(point: XmlElement): PointTexts {
  return {
    elevation: getChildText(point, 'ele'),
    time: getChildText(point, 'time'),
    name: getChildText(point, 'name'),
  };
}

/** Returns null when the attribute is absent or blank. */
export function getAttribute({ attributes }: XmlElement, name: string): string | null {
  const value = isRecord(attributes) ? attributes[name] : null;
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

function parseDocument(text: string): XmlElement {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    // The ordered form saves the parser a pass that groups the children by tag.
    preserveOrder: true,
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    jPath: false,
    // Building a tree inside every track point would take half of the parsing time.
    stopNodes: ['..trkpt', '..extensions'],
    updateTag: createPointCounter(),
  });
  try {
    return { attributes: null, childNodes: parser.parse(text) };
  } catch (cause) {
    throw cause instanceof GpxError ? cause : new GpxError('unreadable', { cause });
  }
}

/** Returns the `gpx` root element of `text`. Throws a GpxError for anything else. */
export function parseGpxElement(text: string): XmlElement {
  // The parser accepts unbalanced tags, and its validator doubles the time. With a truncated file
  // or a stray closing tag, the end marker is not a child of the wrapper.
  const document = parseDocument(`<wrapper>${text}<endMarker/></wrapper>`);
  const [wrapper] = getChildren(document, 'wrapper');
  const isBalanced = wrapper && getChildren(wrapper, 'endMarker').length > 0;
  const [root] = isBalanced ? getChildren(wrapper, 'gpx') : [];
  if (!root) throw new GpxError('unreadable');
  return root;
}
