import type { Room, Session, Track } from '@wellmet/contract/agenda';
import { t } from 'i18next';
import { agendaApi } from '../api/agenda';
import { queuedWrite } from '../outbox/write';
import { itemWrites } from './item-writes';

export const changeSchedule = queuedWrite({
  kind: 'changeSchedule',
  endpoint: agendaApi.endpoints.changeSchedule,
  subject: ({ sessionId }) => sessionId,
  describe: ({ title, isSaved }) => ({
    title: t(isSaved ? 'agenda.schedule.addNamed' : 'agenda.schedule.removeNamed', { title }),
  }),
});

export const sessionWrites = itemWrites<Session>({
  noun: 'Session',
  save: agendaApi.endpoints.saveSession,
  remove: agendaApi.endpoints.deleteSession,
  describe: ({ title, speakers, description }) => ({
    name: title,
    text: [...speakers, description].join('\n').trim(),
  }),
});

export const roomWrites = itemWrites<Room>({
  noun: 'Room',
  save: agendaApi.endpoints.saveRoom,
  remove: agendaApi.endpoints.deleteRoom,
  describe: ({ name }) => ({ name }),
});

export const trackWrites = itemWrites<Track>({
  noun: 'Track',
  save: agendaApi.endpoints.saveTrack,
  remove: agendaApi.endpoints.deleteTrack,
  describe: ({ name }) => ({ name }),
});
