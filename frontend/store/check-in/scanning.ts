import { isAccepted, type Scan, type ScanResult } from '@wellmet/contract/check-in';
import { BADGE_HASH_LENGTH, resultFromRoster } from '@wellmet/contract/check-in-roster';
import { readQrText } from '@wellmet/contract/qr-codes';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { asFailure, isPassing } from '../api/failure';
import { selectClockOffsetMs, selectIsOffline, serverFellSilent } from '../reachability';
import { selectDoorList } from '../selectors/check-in';
import type { AppThunk, RootState } from '../types';
import { recordScan, sendScans, undoScan } from '../writes/check-in';
import { filterPeople, findPerson, type DoorScan } from './door-list';
import { scanAccepted, type JudgedScan } from './scan-log';

const PATIENCE_MS = 2000;

/** Where scans are being made: at a session, or else at the entrance. */
export interface Door {
  editionId: string;
  session?: { id: string; restricted: boolean };
}

export interface Decision extends JudgedScan {
  /** What the verdict rests on. The last two are QR codes that are no badge at all. */
  basis: 'server' | 'roster' | 'connect' | 'foreign';
}

function newScan(state: RootState, { session }: Door): Scan {
  const at = new Date(Date.now() + selectClockOffsetMs(state)).toISOString();
  return { id: randomUUID(), sessionId: session?.id, at };
}

/** While earlier scans wait, the server knows less than the phone does. */
function selectShouldAskServer(state: RootState): boolean {
  const waiting = recordScan.selectWaiting(state).length + undoScan.selectWaiting(state).length;
  return waiting === 0 && !selectIsOffline(state);
}

/** Gives nothing if no answer comes in time. Sending the scan again later does no harm. */
function waitBriefly(
  answer: Promise<ScanResult | undefined>,
): AppThunk<Promise<ScanResult | undefined>> {
  return (dispatch) =>
    new Promise((resolve, reject) => {
      const patience = setTimeout(() => {
        dispatch(serverFellSilent());
        resolve(undefined);
      }, PATIENCE_MS);
      answer
        .then(resolve)
        .catch((error: unknown) =>
          isPassing(asFailure(error)) ? resolve(undefined) : reject(error),
        )
        .finally(() => clearTimeout(patience));
    });
}

function decideFromRoster({ session }: Door, doorScan: DoorScan): AppThunk<Decision> {
  return (dispatch, getState) => {
    const person = findPerson(selectDoorList(getState()), doorScan.badgeHash);
    const result = resultFromRoster(doorScan.scan, person, session?.restricted ?? false);
    if (!person) return { ...doorScan, result, basis: 'roster' };

    // Queued under the person's id, so that their badge's token is not saved on this phone.
    const scan = { ...doorScan.scan, badgeToken: undefined, attendeeId: person.id };
    const named = { ...doorScan, scan, name: person.name };
    if (isAccepted(result.verdict)) dispatch(recordScan.queue(named));
    return { ...named, result, basis: 'roster' };
  };
}

/** Someone who was turned away at the door must not end up checked in by a slow server. */
function undoIfAcceptedLate(
  answer: Promise<ScanResult | undefined>,
  doorScan: DoorScan,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const late = await answer.catch(() => undefined);
    if (late && isAccepted(late.verdict)) dispatch(undoScan.queue(doorScan));
  };
}

function decide(door: Door, scan: Scan, badgeHash: string): AppThunk<Promise<Decision>> {
  return async (dispatch, getState) => {
    const doorScan = { editionId: door.editionId, scan, badgeHash, name: '' };
    if (!selectShouldAskServer(getState())) return dispatch(decideFromRoster(door, doorScan));

    const answer = dispatch(sendScans([doorScan])).then(([first]) => first);
    const result = await dispatch(waitBriefly(answer));
    if (!result) {
      const decision = dispatch(decideFromRoster(door, doorScan));
      if (!isAccepted(decision.result.verdict)) void dispatch(undoIfAcceptedLate(answer, doorScan));
      return decision;
    }

    // Logged with the server's time and without the token, in case the next scan is offline.
    const logged = { id: scan.id, sessionId: scan.sessionId, at: result.checkedInAt ?? scan.at };
    const answered = { ...doorScan, scan: logged, name: result.attendee?.name ?? '' };
    if (isAccepted(result.verdict)) dispatch(scanAccepted(answered));
    return { ...answered, result, basis: 'server' };
  };
}

export function checkInByQrCode(door: Door, text: string): AppThunk<Promise<Decision>> {
  return async (dispatch, getState) => {
    const scan = newScan(getState(), door);
    const { kind } = readQrText(text);
    if (kind !== 'badge') {
      // Whatever else the camera happened to see stays on the phone.
      const result = resultFromRoster(scan, undefined, false);
      return { editionId: door.editionId, scan, badgeHash: '', name: '', result, basis: kind };
    }
    const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
    return dispatch(decide(door, { ...scan, badgeToken: text }, hash.slice(0, BADGE_HASH_LENGTH)));
  };
}

export function checkInByName(door: Door, attendeeId: string): AppThunk<Promise<Decision>> {
  return (dispatch, getState) => {
    const [person] = filterPeople(selectDoorList(getState()), ({ id }) => id === attendeeId);
    const scan = { ...newScan(getState(), door), attendeeId };
    return dispatch(decide(door, scan, person?.badgeHash ?? ''));
  };
}
