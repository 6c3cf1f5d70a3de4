import { MAX_SCANS_PER_CALL, type ScanResult } from '@wellmet/contract/check-in';
import { t } from 'i18next';
import { checkInApi } from '../api/check-in';
import { through } from '../api/through';
import type { DoorScan } from '../check-in/door-list';
import { batchedWrite, queuedWrite } from '../outbox/write';
import type { AppThunk } from '../types';

/** The scans must all be of one edition. */
export function sendScans(doorScans: DoorScan[]): AppThunk<Promise<ScanResult[]>> {
  return through(checkInApi.endpoints.sendScans)({
    editionId: doorScans[0]?.editionId ?? '',
    scans: doorScans.map(({ scan }) => scan),
  });
}

export function scannedNameOf({ name }: DoorScan): string {
  return name || t('checkIn.unknownBadge');
}

export const recordScan = batchedWrite({
  kind: 'recordScan',
  lane: 'scans',
  countBatch(waiting: DoorScan[]) {
    const batch = waiting.slice(0, MAX_SCANS_PER_CALL);
    const otherEditionAt = batch.findIndex(({ editionId }) => editionId !== batch[0]?.editionId);
    return otherEditionAt === -1 ? batch.length : otherEditionAt;
  },
  sendBatch: sendScans,
  describe: (doorScan) => ({ title: t('checkIn.unsent.scan', { name: scannedNameOf(doorScan) }) }),
});

/** In the same lane, so that it never overtakes its scan. */
export const undoScan = queuedWrite({
  kind: 'undoScan',
  lane: 'scans',
  endpoint: checkInApi.endpoints.undoScan,
  describe: (doorScan) => ({ title: t('checkIn.unsent.undo', { name: scannedNameOf(doorScan) }) }),
});
