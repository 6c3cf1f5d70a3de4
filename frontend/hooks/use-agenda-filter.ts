import type { Track } from '@wellmet/contract/agenda';
import { eventDayAt } from '@wellmet/contract/time';
import { useState } from 'react';
import type { Timetable } from '@/store/selectors/timetable';
import { useNow } from './use-now';
import { useOpenEdition } from './use-open-edition';

export interface AgendaFilter {
  days: string[];
  tracks: Track[];
  /** Absent during a search, which covers every day. */
  day?: string;
  trackIds: string[];
  /** Absent while the search box is closed. */
  query?: string;
  setDay: (day: string) => void;
  setTrackIds: (trackIds: string[]) => void;
  setQuery: (query: string | undefined) => void;
}

/** Until a day is chosen, it is today or else the next one that has sessions. */
export function useAgendaFilter({ days, tracks }: Timetable): AgendaFilter {
  const today = eventDayAt(useNow(), useOpenEdition().timezone);
  const [chosenDay, setDay] = useState<string>();
  const [chosenTrackIds, setTrackIds] = useState<string[]>([]);
  const [query, setQuery] = useState<string>();

  // An organizer can empty a day, or delete a track, while it is chosen.
  const day = days.find((known) => known >= (chosenDay ?? today)) ?? days[0];
  const trackIds = chosenTrackIds.filter((id) => tracks.some((track) => track.id === id));

  return {
    days,
    tracks,
    day: query === undefined ? day : undefined,
    trackIds,
    query,
    setDay,
    setTrackIds,
    setQuery,
  };
}
