import Papa from 'papaparse';
import { highest, MAX_HEADER_DEPTH, scoreAsTable, type Headings } from './header.ts';
import { countFilled, tidyCell, type Line, type Sheet } from './lines.ts';

const SAMPLE_LENGTH = 100_000;

function parseLines(text: string, delimiter: string, maxLines: number): Line[] {
  const lines: Line[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }, parser) {
      row += 1;
      const line = { row, cells: data.map(tidyCell), hasOpenQuote: errors.length > 0 };
      if (countFilled(line) > 0) lines.push(line);
      if (lines.length > maxLines) parser.abort();
    },
  });
  return lines;
}

/** Stops once it is certain that the file has more than `maxRows` under its header. */
export function readCsv(text: string, headings: Headings, maxRows: number): Sheet {
  // A title above the header misleads Papa's guess, so a separator that reveals a header wins.
  const sample = text.slice(0, SAMPLE_LENGTH);
  const guess = Papa.parse(sample, { preview: 1, skipEmptyLines: true }).meta.delimiter;
  const separator = highest([guess, ',', ';', '\t'], (candidate) =>
    scoreAsTable(parseLines(sample, candidate, MAX_HEADER_DEPTH), headings),
  );
  return { name: '', lines: parseLines(text, separator ?? guess, MAX_HEADER_DEPTH + maxRows) };
}
