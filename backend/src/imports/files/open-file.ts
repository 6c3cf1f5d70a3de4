import chardet from 'chardet';
import iconv from 'iconv-lite';
import { refuseFile, type Upload } from '../reading.ts';
import { quoted } from '../wording.ts';

export type Spreadsheet = { format: 'workbook'; bytes: Buffer } | { format: 'csv'; text: string };
export type OpenFile =
  Spreadsheet | { format: 'calendar'; text: string } | { format: 'json'; text: string };

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
const OTHER_FORMAT = /^\s*(%PDF|\{\\rtf|<\?xml|<!doctype|<html)/i;

/** Tells the format by the content, since a phone's picker often loses a file's extension. */
export function openFile({ bytes, filename }: Upload): OpenFile & { encoding: string } {
  const name = filename ? quoted(filename) : 'That file';
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return { format: 'workbook', bytes, encoding: 'UTF-8' };
  if (signature === OLD_OFFICE_SIGNATURE) {
    refuseFile(`${name} is an old XLS workbook, or has a password. Save it as plain XLSX or CSV.`);
  }

  const encoding = String(chardet.detect(bytes));
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (text.trim() === '') refuseFile(`${name} is empty.`);
  if (OTHER_FORMAT.test(text)) {
    refuseFile(`${name} is in a format that cannot be imported. Save it as XLSX or CSV UTF-8.`);
  }
  if (text.includes('\0')) {
    refuseFile(`${name} holds a NUL character, so it is not text. Save it as XLSX or CSV UTF-8.`);
  }
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return { format: 'calendar', text, encoding };
  return { format: /^\s*(\[\s*)?\{/.test(text) ? 'json' : 'csv', text, encoding };
}

/** Outside Unicode the same bytes are other letters in other countries, so detection can be wrong. */
export function warnOfEncoding(encoding: string): string[] {
  if (/^(UTF|ASCII)/.test(encoding)) return [];
  return [`The text was read as ${encoding}. If accents look wrong, save the file as UTF-8.`];
}
