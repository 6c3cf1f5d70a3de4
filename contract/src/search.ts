// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_SPELLINGS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};
const NEEDS_PLAIN_SPELLING = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');
const ACCENTS = /[\u0300-\u036f]/g;

/** The form in which both sides compare text when searching: no case and no accents. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(NEEDS_PLAIN_SPELLING, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

/** A search finds the texts that hold every one of these words, in any order. */
export function searchWords(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}

export function hasEveryWord(foldedText: string, words: string[]): boolean {
  return words.every((word) => foldedText.includes(word));
}

/** Searches a short list. A long one folds its texts once and calls `hasEveryWord`. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): Item[] {
  const words = searchWords(query);
  return items.filter((item) => hasEveryWord(foldForSearch(textOf(item)), words));
}

/** English uses Unicode's root order, which is also the database's `und-x-icu`. */
export const compareNames: (first: string, second: string) => number = new Intl.Collator('en')
  .compare;
