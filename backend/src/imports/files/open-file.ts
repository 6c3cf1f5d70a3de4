import chardet from 'chardet';
import iconv from 'iconv-lite';
import { refuseFile, type Upload } from '../reading.ts';
import { quoted } from '../wording.ts';

export type Spreadsheet = { format: 'workbook'; bytes: Buffer } | { format: 'csv'; text: string };
type OpenFile =
  Spreadsheet | { format: 'calendar'; text: string } | { format: 'json'; text: string };

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
const OTHER_FORMAT = /\0|^\s*(%PDF|\{\\rtf|<\?xml|<!doctype|<html)/i;

/** Tells the format by the content, since a phone's picker often loses a file's extension. */
export function openFile({ bytes, filename }: Upload): OpenFile {
  const name = filename ? quoted(filename) : 'That file';
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return { format: 'workbook', bytes };
  if (signature === OLD_OFFICE_SIGNATURE) {
    refuseFile(`${name} is an old XLS workbook, or has a password. Save it as plain XLSX or CSV.`);
  }

  const text = iconv.decode(bytes, String(chardet.detect(bytes))).replace(/\r\n?/g, '\n');
  if (text.trim() === '') refuseFile(`${name} is empty.`);
  if (OTHER_FORMAT.test(text)) {
    refuseFile(`${name} is in a format that cannot be imported. Save it as XLSX or CSV UTF-8.`);
  }
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return { format: 'calendar', text };
  return { format: /^\s*(\[\s*)?\{/.test(text) ? 'json' : 'csv', text };
}
