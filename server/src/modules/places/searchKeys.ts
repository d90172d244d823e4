import { toHiragana, toRomaji } from 'wanakana';

interface PlaceNames {
  name: string;
  reading?: string | null;
  englishName?: string | null;
}

/** Folds the spellings of one name to one key, which holds only letters and digits. */
export function createSearchKey(text: string): string {
  const folded = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*(mt|mount)\b/, '')
    // 槍ヶ岳, 槍ケ岳 and 槍が岳; 塔ノ岳 and 塔之岳
    .replace(/(?<=\p{Script=Han})[ヶヵケガが]/gu, 'け')
    .replace(/之/g, 'の')
    .replace(/嶽/g, '岳')
    .replace(/峯/g, '峰')
    .replace(/[\u00c0-\u017f]/g, (letter) => letter.normalize('NFD'))
    .replace(/[^\p{Letter}\p{Number}]/gu, '')
    // Kamikōchi, Kamikouchi and Kamikochi; Sambon and Sanbon
    .replace(/o[ou]+/g, 'o')
    .replace(/uu+/g, 'u')
    .replace(/m(?=[bp])/g, 'n');
  return folded.replace(/[ァ-ヶ]/g, (katakana) => toHiragana(katakana));
}

/** Splits a name such as 富士山（剣ヶ峯） into the massif's name and the peak's. */
export function splitNameParts(name: string): string[] {
  return name.split(/[（）]/).filter(Boolean);
}

/** Returns the keys that find a place, in kanji, kana and romaji. */
export function listSearchKeys({ name, reading, englishName }: PlaceNames): string[] {
  const readings = splitNameParts(reading ?? '');
  const spellings = [
    name,
    ...splitNameParts(name),
    ...readings,
    ...readings.map((part) => toRomaji(part)),
    englishName ?? '',
  ];
  return [...new Set(spellings.map(createSearchKey))].filter(Boolean);
}

/** Puts a space around every key, so that LIKE can match a whole key or the start of one. */
export function createSearchText(keys: string[]): string {
  return ` ${keys.join(' ')} `;
}
