import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import type { Announcement } from '@wellmet/contract/announcements';
import type { Role } from '@wellmet/contract/editions';
import { ROOM_CHANGE } from '../builders/announcements.ts';
import { aFakeEdition } from './fake-data.ts';
import { aPhoneOnFakeApi } from './phone.tsx';

export const POST_ANNOUNCEMENT = 'POST /editions/:editionId/announcements';

/** A phone on the fake API whose event has a feed. `announce` adds to it, as an organizer would. */
export function aPhoneWithFeed(role: Role = 'attendee') {
  const edition = aFakeEdition({ role });
  const phone = aPhoneOnFakeApi({ editions: [edition] });
  let items: Announcement[] = [];

  function add(traits: Partial<Announcement>) {
    const announcement = {
      ...ROOM_CHANGE,
      id: randomUUID(),
      editionId: edition.id,
      push: false,
      postedAt: '2021-03-09T09:12:00.000Z',
      authorId: randomUUID(),
      ...traits,
    };
    items = [announcement, ...items];
    return announcement;
  }

  Object.assign(phone.api.routes, {
    'GET /editions/:editionId/announcements': () => ({ items }),
    'GET /editions/:editionId/announcements/:id': ({ params }) =>
      items.find(({ id }) => id === params.id),
    [POST_ANNOUNCEMENT]: ({ body, data }) => add({ ...body, authorId: data.me.id }),
    'DELETE /editions/:editionId/announcements/:id': ({ params }) => {
      items = items.filter(({ id }) => id !== params.id);
    },
  });

  return {
    ...phone,
    async announce(traits: Partial<Announcement> = {}) {
      const announcement = add(traits);
      await act(async () => phone.socket.receive('changed', { what: 'announcements' }));
      return announcement;
    },
    tapNotificationOf: ({ editionId, id }: Announcement) =>
      act(async () => phone.push.tap({ data: { editionId, announcementId: id } })),
  };
}
