/** The organizer's exports, each with its columns in order. */
export const EXPORT_COLUMNS = {
  attendees: ['name', 'company', 'email', 'role', 'joinedAt', 'checkedInAt'],
  attendance: ['session', 'startsAt', 'endsAt', 'room', 'track', 'capacity', 'attended'],
  'session-check-ins': ['session', 'startsAt', 'room', 'name', 'company', 'email', 'checkedInAt'],
} as const;
export type ExportKind = keyof typeof EXPORT_COLUMNS;
export type ExportColumn = (typeof EXPORT_COLUMNS)[ExportKind][number];

export const EXPORT_KINDS = Object.keys(EXPORT_COLUMNS) as ExportKind[];

export const INSTANT_COLUMNS: ExportColumn[] = ['joinedAt', 'checkedInAt', 'startsAt', 'endsAt'];

export type ExportRow = Partial<Record<ExportColumn, string | number | null>>;
