import { toCsv } from '@wellmet/contract/csv';
import type { EditionSummary } from '@wellmet/contract/editions';
import {
  EXPORT_COLUMNS,
  INSTANT_COLUMNS,
  type ExportColumn,
  type ExportKind,
  type ExportRow,
} from '@wellmet/contract/exports';
import { wallClockAt } from '@wellmet/contract/time';
import { t } from 'i18next';
import { fileName } from '@/services/file-name';
import type { TextFile } from '@/services/files';

/** Working out a zone's time is slow on a phone, and thousands of check-ins share their minutes. */
function timeWriterFor(zone: string): (instant: string) => string {
  const byMinute = new Map<string, string>();
  return (instant) => {
    const minute = instant.slice(0, 'YYYY-MM-DDTHH:mm'.length);
    let written = byMinute.get(minute);
    if (!written) {
      const { date, time } = wallClockAt(instant, zone);
      written = `${date} ${time}`;
      byMinute.set(minute, written);
    }
    return written;
  };
}

export function exportFile(kind: ExportKind, edition: EditionSummary, rows: ExportRow[]): TextFile {
  const columns: readonly ExportColumn[] = EXPORT_COLUMNS[kind];
  const writeTime = timeWriterFor(edition.timezone);

  function cellOf(row: ExportRow, column: ExportColumn): string {
    const value = String(row[column] ?? '');
    return value && INSTANT_COLUMNS.includes(column) ? writeTime(value) : value;
  }

  const header = columns.map((column) => t(`imports.export.columns.${column}`));
  return {
    name: fileName(`${t(`imports.export.${kind}.title`)} ${edition.name}`, 'csv'),
    mimeType: 'text/csv',
    text: toCsv([header, ...rows.map((row) => columns.map((column) => cellOf(row, column)))]),
  };
}
