import type { User } from '@wellmet/contract/accounts';
import type { ConnectionRequest } from '@wellmet/contract/connections';
import type { Contact } from '@wellmet/contract/contacts';
import type { Edition } from '@wellmet/contract/editions';
import type { Interest } from '@wellmet/contract/interests';
import type { Person } from '@wellmet/contract/people';

/** What the fake answers from. It is one user's view, and a test may change it at any time. */
export interface FakeData {
  me: User;
  editions: Edition[];
  interests: Interest[];
  /** The user's fellow members, in the order in which they are suggested. */
  members: { person: Person; interests: Interest[] }[];
  requests: ConnectionRequest[];
  contacts: Contact[];
}

export interface FakeRequest {
  data: FakeData;
  params: Record<string, string>;
  body: unknown;
}

/** By method and pattern, as in `GET /editions/:editionId/agenda`. Each gives a body or a Response. */
export type FakeRoutes = Record<string, (request: FakeRequest) => unknown>;
