import type { Agenda, Room, Session, Track } from '@wellmet/contract/agenda';
import type { List } from '@wellmet/contract/fields';
import { api, copyEndpoint } from './base';
import { deleteFrom, saveTo, type ItemEdit, type ItemSave } from './item-edits';

export interface ScheduleChange {
  editionId: string;
  sessionId: string;
  title: string;
  isSaved: boolean;
}

export const agendaApi = api.injectEndpoints({
  endpoints: (build) => ({
    agenda: copyEndpoint<Agenda>(build, (editionId) => `/editions/${editionId}/agenda`),
    schedule: copyEndpoint<List<string>>(build, (editionId) => `/editions/${editionId}/schedule`),
    changeSchedule: build.mutation<null, ScheduleChange>({
      query: ({ editionId, sessionId, isSaved }) => ({
        method: isSaved ? 'PUT' : 'DELETE',
        path: `/editions/${editionId}/schedule/${sessionId}`,
      }),
    }),
    saveSession: build.mutation<Session, ItemSave<Session>>({
      query: (save) => ({
        ...saveTo('sessions')(save),
        params: { enteredInZone: save.enteredInZone },
      }),
    }),
    deleteSession: build.mutation<null, ItemEdit<Session>>({ query: deleteFrom('sessions') }),
    saveRoom: build.mutation<Room, ItemSave<Room>>({ query: saveTo('rooms') }),
    deleteRoom: build.mutation<null, ItemEdit<Room>>({ query: deleteFrom('rooms') }),
    saveTrack: build.mutation<Track, ItemSave<Track>>({ query: saveTo('tracks') }),
    deleteTrack: build.mutation<null, ItemEdit<Track>>({ query: deleteFrom('tracks') }),
  }),
});
