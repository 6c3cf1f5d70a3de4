import { createSelector } from '@reduxjs/toolkit';
import type { ConnectionRequest } from '@wellmet/contract/connections';
import type { Contact } from '@wellmet/contract/contacts';
import { savedRequests } from '../saved/connections';
import type { RootState } from '../types';
import { acceptRequest, declineRequest, sendRequest } from '../writes/connections';
import { selectContact } from './contacts';

/** Where the user stands with someone, which decides the action that is offered. */
export type Standing =
  | { kind: 'strangers' }
  | { kind: 'requested' }
  | { kind: 'asked-me'; request: ConnectionRequest }
  | { kind: 'connected'; contact: Contact };

export const selectIncomingRequests = createSelector(
  (state: RootState) => savedRequests.select(state),
  acceptRequest.selectWaiting,
  declineRequest.selectWaiting,
  (saved, accepted, declined): ConnectionRequest[] => {
    const answeredIds = new Set([...accepted, ...declined].map(({ id }) => id));
    return (saved?.items ?? []).filter(
      ({ id, direction }) => direction === 'incoming' && !answeredIds.has(id),
    );
  },
);

const selectRequestedIds = createSelector(
  (state: RootState) => savedRequests.select(state),
  sendRequest.selectWaiting,
  (saved, waiting): Set<string> => {
    const sent = saved?.items.filter(({ direction }) => direction === 'outgoing') ?? [];
    return new Set([...sent, ...waiting].map(({ person }) => person.id));
  },
);

export function selectStanding(state: RootState, personId: string): Standing {
  const contact = selectContact(state, personId);
  if (contact && !contact.ended) return { kind: 'connected', contact };

  const request = selectIncomingRequests(state).find(({ person }) => person.id === personId);
  if (request) return { kind: 'asked-me', request };

  return { kind: selectRequestedIds(state).has(personId) ? 'requested' : 'strangers' };
}
