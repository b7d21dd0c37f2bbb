import Papa from 'papaparse';
import { readAll, type ByteSource } from '../../utils/byteStreams';
import { unguardFormula } from '../formulaGuard';
import { hasColumn, readHeader, type Cells, type Header } from './columns';

export const MAX_IMPORT_MB = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;
const MAX_LINES_ABOVE_HEADER = 30;
const MAX_COLUMNS = 500;
/** Tab comes first, so that a file with one column is not split at the commas in its names. */
const SEPARATORS = ['\t', ';', ','];

/** Why a whole file can't be imported. */
export type Refusal =
  | { cause: 'tooLarge' | 'tooManyRows' | 'notUtf8' | 'noHeader' | 'noRows' }
  | { cause: 'repeatedColumn'; column: string };

export interface Row {
  line: number;
  lastLine: number;
  cells: Cells;
  /** The cells can't be matched to their columns. */
  fault?: 'brokenQuotes' | 'tooManyCells';
}

export interface Table {
  header: Header;
  rows: Row[];
}

interface ParsedRow extends Pick<Row, 'line' | 'lastLine'> {
  values: string[];
  brokenQuotes: boolean;
}

const CONTROLS = /[\0-\x08\x0b-\x1f\x7f\ufeff]/g;
const NO_BREAK_SPACES = /[\u00a0\u202f]/g;
/** Nothing but separators, or a rule or code fence that came along when pasting. */
const BLANK = /^([\s,;]*|[-=_]{3,}|```\w*)$/;
/** How exports keep a spreadsheet from dropping leading zeros. */
const TEXT_FORMULA = /^="([^"]*)"$/;

function cleanCell(value: string): string {
  const text = value.replace(CONTROLS, '').trim();
  return unguardFormula(text.replace(TEXT_FORMULA, '$1')).normalize('NFC');
}

/** Parses the rows that are not blank, and stops after `limit` of them. */
function parseRows(text: string, separator: string, limit: number): ParsedRow[] {
  // Papa Parse sees a quote only directly after the separator, where people also type a space.
  const spacedQuote = new RegExp(`(^|[${separator}\\n]) *("[^"]*(?:""[^"]*)*")`, 'g');
  const input = text.replace(spacedQuote, '$1$2');
  const rows: ParsedRow[] = [];
  let start = 0;
  let line = 1;
  Papa.parse<string[]>(input, {
    delimiter: separator,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const lastLine = line + input.slice(start, meta.cursor - 1).split('\n').length - 1;
      if (!data.every((value) => BLANK.test(value))) {
        rows.push({ line, lastLine, values: data, brokenQuotes: errors.length > 0 });
      }
      start = meta.cursor;
      line = lastLine + 1;
      if (rows.length >= limit) parser.abort();
    },
  });
  return rows;
}

/** The header is the row near the top that names the most columns, under whichever separator. */
function findHeader(text: string) {
  const top = text.split('\n', MAX_LINES_ABOVE_HEADER + 1).join('\n');
  const [best] = SEPARATORS.flatMap((separator) =>
    parseRows(top, separator, Infinity)
      .filter(({ values }) => values.length <= MAX_COLUMNS)
      .map(({ values, lastLine }) => ({ separator, lastLine, header: readHeader(values.map(cleanCell)) })),
  )
    .filter(({ header }) => (['name', 'brand', 'model'] as const).some((column) => hasColumn(header, column)))
    .sort((a, b) => b.header.places.length - a.header.places.length || a.lastLine - b.lastLine);
  return best;
}

function toRows(parsed: ParsedRow[], header: Header): Row[] {
  const { headings, places } = header;
  // No-break spaces come along from web pages, but in the app's own export they are the owner's.
  const clean = hasColumn(header, 'id')
    ? cleanCell
    : (value: string) => cleanCell(value).replace(NO_BREAK_SPACES, ' ');
  // Some programs end every row but the header with a separator.
  const shortest = parsed.reduce((least, { values }) => Math.min(least, values.length), Infinity);
  const width = Math.max(headings.length, shortest);
  return parsed.map(({ line, lastLine, values, brokenQuotes }) => {
    if (brokenQuotes) return { line, lastLine, cells: {}, fault: 'brokenQuotes' };
    if (values.length > width || values.slice(headings.length).some((value) => value.trim() !== '')) {
      return { line, lastLine, cells: {}, fault: 'tooManyCells' };
    }
    const cells = places.map(([column, place]) => [column, clean(values[place] ?? '') || undefined]);
    return { line, lastLine, cells: Object.fromEntries(cells) };
  });
}

export function parseTable(source: string): Table | Refusal {
  const text = source.replace(/\r\n?/g, '\n').replace(/^\ufeff+/, '');
  const found = findHeader(text);
  if (!found) return { cause: 'noHeader' };
  const { header, separator, lastLine } = found;
  if (header.repeated !== undefined) return { cause: 'repeatedColumn', column: header.repeated };

  const below = parseRows(text, separator, lastLine + MAX_IMPORT_ROWS + 1).filter(
    ({ line }) => line > lastLine,
  );
  if (below.length > MAX_IMPORT_ROWS) return { cause: 'tooManyRows' };
  const repeatsHeader = ({ values }: ParsedRow) =>
    header.headings.every((heading, place) => cleanCell(values[place] ?? '') === heading);
  const rows = toRows(
    below.filter((row) => !repeatsHeader(row)),
    header,
  );
  return rows.length === 0 ? { cause: 'noRows' } : { header, rows };
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** A file past the size limit is refused unread. */
export async function readTable(file: ByteSource): Promise<Table | Refusal> {
  if (file.size > MAX_IMPORT_BYTES) return { cause: 'tooLarge' };
  const text = decodeUtf8(await readAll(file));
  return text === null ? { cause: 'notUtf8' } : parseTable(text);
}
