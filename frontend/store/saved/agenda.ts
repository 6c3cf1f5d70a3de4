import type { Agenda } from '@wellmet/contract/agenda';
import { agendaApi } from '../api/agenda';
import { savedCopy } from './copy';

export const savedAgenda = savedCopy<Agenda>({
  name: 'agenda',
  endpoint: agendaApi.endpoints.agenda,
  scope: 'open-edition',
  storage: 'large',
  refreshOn: ['agenda'],
});
