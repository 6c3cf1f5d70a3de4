import { searchWords } from '@wellmet/contract/search';

/**
 * One LIKE pattern for each word of a search, longest first. A trigram index cannot serve
 * `LIKE ALL`, so a query also matches the first pattern on its own.
 */
export function likePatterns(query: string): string[] {
  const patterns = searchWords(query)
    .sort((first, second) => second.length - first.length)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return patterns.length > 0 ? patterns : ['%'];
}
