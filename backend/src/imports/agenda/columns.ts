import type { Columns, ImportField } from '@wellmet/contract/imports';
import { guessColumns } from '../files/header.ts';

function alsoOfSession(...headings: string[]): string[] {
  return headings.flatMap((heading) => [`session ${heading}`, heading]);
}

export const AGENDA_HEADINGS: Record<ImportField<'agenda'>, string[]> = {
  title: [
    'session title',
    'talk title',
    'proposal title',
    'session name',
    'title',
    'subject',
    'session',
    'talk',
    'name',
    'event',
    'topic',
    'summary',
    'Titel',
    'titre',
    'título',
  ],
  date: [...alsoOfSession('date', 'start date', 'day'), 'Datum', 'fecha', 'data'],
  start: [
    ...alsoOfSession('start time', 'start', 'time'),
    'starts',
    'starts at',
    'start date and time',
    'start datetime',
    'begin',
    'begins',
    'from',
    'time slot',
    'when',
    'Beginn',
    'Uhrzeit',
    'début',
    'início',
    'hora',
  ],
  endDate: alsoOfSession('end date'),
  end: [
    ...alsoOfSession('end time', 'end'),
    'ends',
    'ends at',
    'end date and time',
    'end datetime',
    'finish',
    'until',
    'to',
    'Ende',
    'fin',
    'fim',
  ],
  duration: ['duration', 'duration (minutes)', 'duration (min)', 'minutes', 'length', 'Dauer'],
  room: [
    ...alsoOfSession('room', 'location'),
    'room name',
    'stage',
    'venue',
    'Raum',
    'salle',
    'sala',
  ],
  track: [...alsoOfSession('track'), 'track name', 'tracks', 'stream', 'category', 'theme'],
  speakers: ['speakers', 'speaker', 'speaker names', 'speaker name', 'presenters', 'presenter'],
  description: [...alsoOfSession('description', 'abstract'), 'content', 'details', 'Beschreibung'],
  id: [...alsoOfSession('id', 'code'), 'guid', 'uid'],
};

export function guessAgendaColumns(header: string[]): Columns {
  const columns = guessColumns(header, AGENDA_HEADINGS);
  // With no column for times, the date columns are taken to hold them too.
  if (columns.start !== undefined) return columns;
  return { ...columns, start: columns.date ?? null, end: columns.end ?? columns.endDate ?? null };
}
