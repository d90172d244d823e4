import { toRomaji } from 'wanakana';

import type { PlacePoint } from './placePoint';

/** Returns `text` with its kana as romaji, so that kana, romaji and variant spellings all match. */
export function createSearchKey(text: string): string {
  const japanese = text
    .normalize('NFKC')
    // 槍ヶ岳, 槍ケ岳 and 槍が岳 are one name.
    .replace(/([\u4e00-\u9fff])[ヶヵケガが]/g, '$1け')
    .replace(/[之嶽峯]/g, (variant) => ({ 之: 'の', 嶽: '岳', 峯: '峰' })[variant] ?? variant);
  return (
    toRomaji(japanese)
      .toLowerCase()
      .normalize('NFD')
      .replace(/^\s*(mount|mt)\b/, '')
      .replace(/[^a-z0-9\u3005\u3400-\u9fff]/g, '')
      // Romanisations differ in long vowels, and in the nasal before b and p.
      .replace(/([ou])[ou]+/g, '$1')
      .replace(/m([bp])/g, 'n$1')
  );
}

/** Returns the keys of every name of `place`, each between spaces. */
export function createSearchText({ name, reading, englishName }: PlacePoint): string {
  const keys = [name, reading, englishName].map((text) => createSearchKey(text ?? ''));
  return ` ${keys.join(' ')} `;
}
