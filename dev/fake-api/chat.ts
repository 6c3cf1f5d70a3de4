import type { Thread } from '@wellmet/contract/channels';
import type { MessagePage } from '@wellmet/contract/chat';
import type { Contact } from '@wellmet/contract/contacts';
import type { List, Page } from '@wellmet/contract/fields';
import type { Operator, Report } from '@wellmet/contract/reports';
import type { FakeRoutes } from './routes.ts';

function emptyThreadsOf({ threadId, person, editionMet, connectedAt }: Contact): Thread[] {
  if (!threadId) return [];
  const summary = {
    id: threadId,
    lastSeq: 0,
    revision: 0,
    lastMessage: null,
    readSeq: 0,
    unread: 0,
  };
  return [{ ...summary, type: 'direct', person, editionMet, connectedAt }];
}

export const chatRoutes: FakeRoutes = {
  'GET /threads': ({ data }): List<Thread> => ({ items: data.contacts.flatMap(emptyThreadsOf) }),
  'GET /threads/:threadId/messages': (): MessagePage => ({
    items: [],
    nextCursor: null,
    lastSeq: 0,
    revision: 0,
  }),
  'PUT /threads/:threadId/read': () => undefined,
  'GET /operator': (): Operator => ({ email: 'operator@wellmet.test' }),
  'GET /editions/:editionId/reports': (): Page<Report> => ({ items: [], nextCursor: null }),
};
