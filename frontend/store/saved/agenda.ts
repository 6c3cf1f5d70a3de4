import type { Agenda } from '@wellmet/contract/agenda';
import type { List } from '@wellmet/contract/fields';
import { agendaApi, type ScheduleChange } from '../api/agenda';
import { changeSchedule, roomWrites, sessionWrites, trackWrites } from '../writes/agenda';
import { removeMap } from '../writes/edition-editor';
import { after, savedCopy } from './copy';
import { withItem, withoutId } from './lists';

function withoutTrack(agenda: Agenda, id: string): Agenda {
  const sessions = agenda.sessions.map((session) =>
    session.trackId === id ? { ...session, trackId: null } : session,
  );
  return { ...agenda, sessions, tracks: withoutId(agenda.tracks, id) };
}

export const savedAgenda = savedCopy<Agenda>({
  name: 'agenda',
  endpoint: agendaApi.endpoints.agenda,
  scope: 'open-edition',
  storage: 'large',
  refreshOn: ['agenda'],
  updates: [
    after(sessionWrites.save, (agenda, { result }) => ({
      ...agenda,
      sessions: withItem(agenda.sessions, result),
    })),
    after(sessionWrites.remove, (agenda, { input }) => ({
      ...agenda,
      sessions: withoutId(agenda.sessions, input.item.id),
    })),
    after(roomWrites.save, (agenda, { result }) => ({
      ...agenda,
      rooms: withItem(agenda.rooms, result),
    })),
    after(roomWrites.remove, (agenda, { input }) => ({
      ...agenda,
      rooms: withoutId(agenda.rooms, input.item.id),
    })),
    after(trackWrites.save, (agenda, { result }) => ({
      ...agenda,
      tracks: withItem(agenda.tracks, result),
    })),
    after(trackWrites.remove, (agenda, { input }) => withoutTrack(agenda, input.item.id)),
    after(removeMap, (agenda) => ({ ...agenda, map: null })),
  ],
});

export function withScheduleChange(
  ids: string[],
  { sessionId, isSaved }: ScheduleChange,
): string[] {
  const others = ids.filter((id) => id !== sessionId);
  return isSaved ? [...others, sessionId] : others;
}

/** The ids of the sessions in "My schedule". */
export const savedSchedule = savedCopy<List<string>>({
  name: 'schedule',
  endpoint: agendaApi.endpoints.schedule,
  scope: 'open-edition',
  syncedAs: 'schedule',
  storage: 'small',
  refreshOn: ['schedule'],
  updates: [
    after(changeSchedule, ({ items }, { input }) => ({ items: withScheduleChange(items, input) })),
  ],
});
