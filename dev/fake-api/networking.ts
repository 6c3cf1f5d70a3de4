import { profileChanges, type SignIn } from '@wellmet/contract/accounts';
import { contactChanges } from '@wellmet/contract/contacts';
import type { Page } from '@wellmet/contract/fields';
import { declaredInterests, type SavedInterests } from '@wellmet/contract/interests';
import { reasonsBetween } from '@wellmet/contract/reasons';
import type { Suggestion } from '@wellmet/contract/suggestions';
import { refusal } from './refusal.ts';
import type { FakeData, FakeRoutes } from './routes.ts';

function withReasons({ interests: mine, members }: FakeData): Suggestion[] {
  return members.map(({ person, interests }) => ({
    person,
    reasons: reasonsBetween(mine, interests),
  }));
}

export const networkingRoutes: FakeRoutes = {
  'POST /auth/request-code': () => undefined,
  'POST /auth/verify': ({ data }): SignIn => ({ token: `token-of-${data.me.id}`, user: data.me }),
  'POST /auth/sign-out': () => undefined,
  'GET /me': ({ data }) => data.me,
  'PATCH /me': ({ data, body }) => Object.assign(data.me, profileChanges.parse(body)),
  'GET /editions': ({ data }) => ({ items: data.editions }),
  'GET /editions/:editionId/interests': ({ data }) => ({ items: data.interests }),
  'PUT /editions/:editionId/interests': ({ data, body }): SavedInterests => {
    data.interests = declaredInterests.parse(body).interests;
    return { items: data.interests, dropped: [] };
  },
  'GET /editions/:editionId/suggestions': ({ data }): Page<Suggestion> => ({
    items: withReasons(data).filter(({ reasons }) => reasons.length > 0),
    nextCursor: null,
  }),
  'GET /editions/:editionId/people/:userId': ({ data, params }) => {
    const found = withReasons(data).find(({ person }) => person.id === params.userId);
    return found ?? refusal('not-found');
  },
  'GET /editions/:editionId/hidden': () => ({ items: [] }),
  'GET /blocks': () => ({ items: [] }),
  'GET /connections': ({ data }) => ({ items: data.requests }),
  'GET /contacts': ({ data }) => ({ items: data.contacts }),
  'PATCH /contacts/:userId': ({ data, params, body }) => {
    const contact = data.contacts.find(({ person }) => person.id === params.userId);
    return contact ? Object.assign(contact, contactChanges.parse(body)) : refusal('not-found');
  },
};
