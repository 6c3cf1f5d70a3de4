import type { List, Page } from '@wellmet/contract/fields';
import type { HiddenPerson, Suggestion, SuggestionFilters } from '@wellmet/contract/suggestions';
import { api, copyEndpoint, pagedEndpoint } from './base';

export interface HiddenChange extends HiddenPerson {
  editionId: string;
  isHidden: boolean;
}

function suggestionsPath(editionId: string): string {
  return `/editions/${editionId}/suggestions`;
}

export const suggestionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    firstSuggestions: copyEndpoint<Page<Suggestion>>(build, suggestionsPath),
    suggestions: pagedEndpoint<Suggestion, { editionId: string; filters: SuggestionFilters }>(
      build,
      'suggestions',
      ({ editionId, filters }) => ({ path: suggestionsPath(editionId), params: filters }),
    ),
    hidden: copyEndpoint<List<HiddenPerson>>(build, (id) => `/editions/${id}/hidden`),
    setHidden: build.mutation<null, HiddenChange>({
      query({ editionId, person, note, isHidden }) {
        const path = `/editions/${editionId}/hidden/${person.id}`;
        return isHidden ? { method: 'PUT', path, body: { note } } : { method: 'DELETE', path };
      },
    }),
  }),
});
