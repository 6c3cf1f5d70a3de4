import type { ByEdition } from '../check-in/organizer-reducer';
import { refreshRoster } from '../check-in/refresh-roster';
import {
  rosterBaseReducer,
  rosterChangesReducer,
  type RosterBase,
  type RosterChanges,
} from '../check-in/saved-roster';
import { scanLogReducer, type ScanLog } from '../check-in/scan-log';
import { persisted } from '../persisted';
import { savedBadge } from '../saved/badge';
import { savedInvitations } from '../saved/invitations';
import type { Feature } from '../types';
import { addAttendee, assignRole, removeAttendee, setAccess } from '../writes/attendees';
import { recordScan, undoScan } from '../writes/check-in';
import { dismissInvitation } from '../writes/invitations';

export interface DoorState {
  rosterBase: ByEdition<RosterBase>;
  rosterChanges: ByEdition<RosterChanges>;
  scanLog: ByEdition<ScanLog>;
}

export const door: Feature<DoorState> = {
  copies: [savedBadge, savedInvitations],
  writes: [
    recordScan,
    undoScan,
    addAttendee,
    assignRole,
    removeAttendee,
    setAccess,
    dismissInvitation,
  ],
  refreshers: [{ refreshOn: ['roster'], refresh: refreshRoster }],
  reducers: ({ large: storage }) => ({
    rosterBase: persisted(rosterBaseReducer, { key: 'roster-base', storage }),
    rosterChanges: persisted(rosterChangesReducer, { key: 'roster-changes', storage }),
    scanLog: persisted(scanLogReducer, { key: 'scan-log', storage }),
  }),
};
