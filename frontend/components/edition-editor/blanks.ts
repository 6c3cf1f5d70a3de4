// Each gets its id on the phone, so that sending it twice cannot create it twice.
import { nextTrackColor, type Room, type Track } from '@wellmet/contract/agenda';
import type { Topic } from '@wellmet/contract/edition-editor';
import type { Sponsor } from '@wellmet/contract/sponsors';
import { randomUUID } from 'expo-crypto';

export function blankRoom(): Room {
  return { id: randomUUID(), name: '', mapX: null, mapY: null };
}

export function blankTrack(others: Track[]): Track {
  return { id: randomUUID(), name: '', color: nextTrackColor(others.length) };
}

export function blankSponsor(): Sponsor {
  return { id: randomUUID(), name: '', tier: 'gold', description: '', url: '', logoUrl: null };
}

/** The server knows a repeated topic by its name, and gives it an id of its own. */
export function blankTopic(): Topic {
  return { id: randomUUID(), name: '', declaredBy: 0 };
}
