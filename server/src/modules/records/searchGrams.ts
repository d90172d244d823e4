const MAX_GRAM_LENGTH = 3;

function listGrams(key: string, length: number): string[] {
  const characters = [...key];
  return characters
    .slice(length - 1)
    .map((_, index) => characters.slice(index, index + length).join(''));
}

/** Includes single characters and pairs, because many Japanese names are that short. */
export function listIndexedGrams(keys: string[]): string[] {
  const lengths = Array.from({ length: MAX_GRAM_LENGTH }, (_, index) => index + 1);
  return [...new Set(keys.flatMap((key) => lengths.flatMap((length) => listGrams(key, length))))];
}

/** Returns the grams that the index must hold for a record to contain every key. */
export function listQueryGrams(keys: string[]): string[] {
  return keys.flatMap((key) => listGrams(key, Math.min([...key].length, MAX_GRAM_LENGTH)));
}
