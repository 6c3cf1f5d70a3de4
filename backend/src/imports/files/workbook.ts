import { unzipSync } from 'fflate';
// This build unpacks with fflate too, and so keeps to the sizes that are checked here.
import readExcelFile from 'read-excel-file/universal';
import { Refusal } from '../../http/errors.ts';
import { refuseFile } from '../reading.ts';
import { countFilled, tidyCell, type Sheet } from './lines.ts';

const MAX_UNPACKED_MEGABYTES = 100;
const HALF_A_MINUTE_MS = 30_000;

function refuseAsDamaged(): never {
  refuseFile('That file is damaged, or is not an Excel workbook. Save it again as XLSX or CSV.');
}

/** Adds up the sizes that the archive declares, without unpacking anything. */
function unpackedMegabytes(bytes: Buffer): number {
  let total = 0;
  try {
    unzipSync(bytes, {
      filter({ size, originalSize }) {
        total += Math.max(size, originalSize);
        return false;
      },
    });
  } catch {
    refuseAsDamaged();
  }
  return total / 2 ** 20;
}

function textOf(cell: unknown): string {
  if (!(cell instanceof Date)) return tidyCell(String(cell ?? ''));

  // Excel keeps a fraction of a day, in no zone, so 09:20 can arrive as 09:19:59.999 UTC.
  const written: string | null = new Date(cell.getTime() + HALF_A_MINUTE_MS).toJSON();
  const [date = '', time = ''] = written?.slice(0, 16).split('T') ?? [];
  // A time with no date falls on the first day of Excel's calendar.
  return date < '1905' ? time : `${date} ${time}`;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  if (unpackedMegabytes(bytes) > MAX_UNPACKED_MEGABYTES) {
    throw new Refusal(
      'too-large',
      `That workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the sheet as CSV.`,
    );
  }
  const sheets = await readExcelFile(bytes).catch(refuseAsDamaged);
  return sheets.map(({ sheet, data }) => ({
    name: tidyCell(sheet),
    lines: data
      .map((cells, index) => ({ row: index + 1, cells: cells.map(textOf) }))
      .filter(countFilled),
  }));
}
