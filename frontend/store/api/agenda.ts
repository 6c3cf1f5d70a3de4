import type { Agenda } from '@wellmet/contract/agenda';
import { api, copyEndpoint } from './base';

export const agendaApi = api.injectEndpoints({
  endpoints: (build) => ({
    agenda: copyEndpoint<Agenda>(build, (editionId) => `/editions/${editionId}/agenda`),
  }),
});
