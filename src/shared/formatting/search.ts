import { convertKannadaDigits } from './numbers';

// Latin accents, apostrophes, hyphens and invisible characters.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f]|[\ufe00-\ufe0f]|[-'`\u00ad\u02bc\u200b-\u2019\u2060]/g;
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
// In Kannada an initial is the Latin letter's name, such as ಕೆ or ಎಸ್.
const INITIAL = '(?:[a-z]|[ಅ-ಹ]\\p{M}?|(?:[ಆಎ]|ಹೆ)[ಕ-ಹ]್)';
const SPACE_BETWEEN_INITIALS_PATTERN = new RegExp(`(?<=(?:^| )${INITIAL}) (?=${INITIAL}(?: |$))`, 'gu');
// Marks, joiners and apostrophes continue a word; any other character ends it.
const SEARCH_WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}'‘’]*/gu;

/** `K.S. Renée D’Costa` becomes `ks renee dcosta`. Repeats the server's normalize_text() for lists on the phone. */
export function normalizeText(text: string): string {
  return convertKannadaDigits(text)
    .replaceAll('´', '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(/[øłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(SPACE_BETWEEN_INITIALS_PATTERN, '');
}

/** Returns the `items` whose text, a result of `normalizeText`, holds each word of `search`. */
export function filterBySearch<Item>(
  items: Item[],
  search: string,
  getNormalizedText: (item: Item) => string,
): Item[] {
  if (!search.trim()) return items;
  const words = search.match(SEARCH_WORD_PATTERN)?.map(normalizeText);
  return items.filter((item) => {
    const text = getNormalizedText(item);
    return words?.every((word) => text.includes(word));
  });
}
