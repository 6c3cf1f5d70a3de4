import type { List, Page } from '@wellmet/contract/fields';
import type { HiddenPerson, Suggestion } from '@wellmet/contract/suggestions';
import { suggestionsApi, type HiddenChange } from '../api/suggestions';
import { setHidden } from '../writes/suggestions';
import { after, savedCopy } from './copy';
import { withoutPerson, withPerson } from './lists';

/** The first page only. */
export const savedSuggestions = savedCopy<Page<Suggestion>>({
  name: 'suggestions',
  endpoint: suggestionsApi.endpoints.firstSuggestions,
  scope: 'open-edition',
  syncedAs: 'suggestions',
  storage: 'large',
  refreshOn: ['suggestions'],
});

export function withHiddenChange(
  hidden: List<HiddenPerson>,
  { person, note, isHidden }: HiddenChange,
): List<HiddenPerson> {
  return isHidden ? withPerson(hidden, { person, note }) : withoutPerson(hidden, person);
}

export const savedHidden = savedCopy<List<HiddenPerson>>({
  name: 'hidden',
  endpoint: suggestionsApi.endpoints.hidden,
  scope: 'open-edition',
  syncedAs: 'hidden',
  storage: 'large',
  refreshOn: ['hidden'],
  updates: [after(setHidden, (hidden, { input }) => withHiddenChange(hidden, input))],
});
