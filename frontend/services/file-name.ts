import { foldForSearch } from '@wellmet/contract/search';

const MAX_LENGTH = 60;

/** A name that is safe on any file system, made from a person's or an event's name. */
export function fileName(title: string, extension: string): string {
  const words = foldForSearch(title).match(/[a-z0-9]+/g) ?? ['wellmet'];
  return `${words.join('-').slice(0, MAX_LENGTH)}.${extension}`;
}
