import type { AddedAttendee, Attendee, AttendeeSearch } from '@wellmet/contract/attendees';
import type { Role } from '@wellmet/contract/editions';
import type { Invitee } from '@wellmet/contract/invitations';
import { api, pagedEndpoint } from './base';

interface AboutAttendee {
  editionId: string;
  attendeeId: string;
  name: string;
}

export interface NewAttendee {
  editionId: string;
  invitee: Invitee;
}

export const attendeesApi = api.injectEndpoints({
  endpoints: (build) => ({
    attendees: pagedEndpoint<Attendee, AttendeeSearch & { editionId: string }>(
      build,
      'attendees',
      ({ editionId, ...params }) => ({ path: `/editions/${editionId}/attendees`, params }),
    ),
    addAttendee: build.mutation<AddedAttendee, NewAttendee>({
      query: ({ editionId, invitee }) => ({
        method: 'POST',
        path: `/editions/${editionId}/attendees`,
        body: invitee,
      }),
      invalidatesTags: ['attendees'],
    }),
    assignRole: build.mutation<Attendee, AboutAttendee & { role: Role }>({
      query: ({ editionId, attendeeId, role }) => ({
        method: 'PATCH',
        path: `/editions/${editionId}/attendees/${attendeeId}`,
        body: { role },
      }),
      invalidatesTags: ['attendees'],
    }),
    removeAttendee: build.mutation<null, AboutAttendee>({
      query: ({ editionId, attendeeId }) => ({
        method: 'DELETE',
        path: `/editions/${editionId}/attendees/${attendeeId}`,
      }),
      invalidatesTags: ['attendees'],
    }),
    setAccess: build.mutation<null, AboutAttendee & { sessionId: string; isAllowed: boolean }>({
      query: ({ editionId, sessionId, attendeeId, isAllowed }) => ({
        method: isAllowed ? 'PUT' : 'DELETE',
        path: `/editions/${editionId}/sessions/${sessionId}/access/${attendeeId}`,
      }),
      invalidatesTags: ['attendees'],
    }),
  }),
});
