import { strToU8, zipSync } from 'fflate';

/** `serial` is a date or a time as Excel keeps it: days since 30 December 1899. */
type Cell = string | { serial: number };

const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>';

function cellXml(cell: Cell, address: string): string {
  if (typeof cell !== 'string') return `<c r="${address}" s="1"><v>${cell.serial}</v></c>`;
  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function columnName(index: number): string {
  if (index < 0) return '';
  return columnName(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26));
}

function sheetXml(rows: Cell[][]): string {
  const written = rows.map((cells, index) => {
    const row = index + 1;
    const content = cells.map((cell, column) => cellXml(cell, columnName(column) + row));
    return `<row r="${row}">${content.join('')}</row>`;
  });
  return `<worksheet><sheetData>${written.join('')}</sheetData></worksheet>`;
}

/** The parts of an XLSX file that a reader needs, with a sheet for each name. */
export function aWorkbook(sheets: Record<string, Cell[][]>): Buffer {
  const names = Object.keys(sheets);
  const tabs = names.map((name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="s${id}"/>`);
  const links = names.map(
    (_, id) =>
      `<Relationship Id="s${id}" Type="${OFFICE}/worksheet" Target="worksheets/${id}.xml"/>`,
  );
  links.push(`<Relationship Id="styles" Type="${OFFICE}/styles" Target="styles.xml"/>`);

  const parts: Record<string, Uint8Array> = {
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${OFFICE}"><sheets>${tabs.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${links.join('')}</Relationships>`),
    'xl/styles.xml': strToU8(STYLES),
  };
  for (const [id, rows] of Object.values(sheets).entries()) {
    parts[`xl/worksheets/${id}.xml`] = strToU8(sheetXml(rows));
  }
  return Buffer.from(zipSync(parts));
}
