import type { WatchLabel } from '../../db/histories';
import { foldText } from '../../utils/foldText';
import { inSlices, type OnProgress } from '../../utils/progress';
import { hasColumn, type Cells, type Column } from './columns';
import type { Conventions } from './conventions';
import { dateOrderShownBy, readDate } from './dates';
import { decimalMarkShownBy, splitUnit } from './numbers';
import type { Row, Table } from './table';
import {
  builtName,
  plainValue,
  readWatch,
  type CellCause,
  type Field,
  type ImportedWatch,
  type RowContext,
} from './watchRow';

/** Why a row is skipped. A row has one for each faulty cell. */
export type RowError = { line: number } & (
  | { cause: CellCause; column: Field; value: string }
  | { cause: 'brokenQuotes'; lastLine: number }
  | { cause: 'tooManyCells' | 'totalRow' | 'alreadyImported' }
);

/** Something to check in a row that is imported all the same. */
export type RowWarning = { line: number; value: string } & (
  | { cause: 'duplicateSerial'; otherLine: number }
  | { cause: 'serialInCollection'; otherName: string }
  | { cause: 'roundedSerial' | 'sharedCurrencySign' }
);

export interface ImportPreview {
  watches: ImportedWatch[];
  errors: RowError[];
  warnings: RowWarning[];
  /** What the file leaves open, each with an example from it. */
  questions: Partial<Record<keyof Conventions, string>>;
}

interface Circumstances {
  answers: Conventions;
  owned: readonly WatchLabel[];
  thisYear: number;
  onProgress: OnProgress;
}

const ROWS_PER_SLICE = 100;
const TOTAL = /^((grand|sub) ?)?(totals?|sum|summe|gesamt|gesamtsumme|المجموع):?$/i;
/** What a spreadsheet leaves of a long serial that it took for a number. */
const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;
const QUESTIONS: Partial<Record<CellCause, keyof Conventions>> = {
  needsName: 'buildNames',
  ambiguousDate: 'dateOrder',
  ambiguousNumber: 'decimalMark',
};

const serialKey = (serial: string | null | undefined) =>
  foldText(plainValue(serial ?? undefined) ?? '').replace(/[\s.-]/g, '');

/** A row with the word "Total" and no other words. */
function isTotal({ notes: _notes, currency: _currency, price: _price, ...cells }: Cells): boolean {
  const words = Object.values(cells).filter((cell) => cell && !/^[\d\s.,'+-]+$/.test(cell));
  return words.length === 1 && TOTAL.test(words[0] ?? '');
}

/** The convention that the column's cells agree on. One that goes both ways tells nothing. */
async function shownBy<T>(
  rows: readonly Row[],
  column: Column,
  show: (cell: string) => T | undefined,
  onProgress: OnProgress,
): Promise<T | undefined> {
  const shown = new Set<T | undefined>();
  await inSlices(rows, ROWS_PER_SLICE, onProgress, (slice) => {
    for (const { cells } of slice) shown.add(show(plainValue(cells[column]) ?? ''));
  });
  shown.delete(undefined);
  return shown.size === 1 ? [...shown][0] : undefined;
}

/** Returns the check for each imported row in turn. It remembers the serials that it has seen. */
function serialChecker(owned: readonly WatchLabel[]) {
  const ownedNames = new Map(owned.map(({ serial, name }) => [serialKey(serial), name]));
  const firstLines = new Map<string, number>();
  return (line: number, value: string): RowWarning[] => {
    const key = serialKey(value);
    if (key === '') return [];
    if (ROUNDED.test(value)) return [{ line, value, cause: 'roundedSerial' }];
    const otherLine = firstLines.get(key);
    if (otherLine !== undefined) return [{ line, value, cause: 'duplicateSerial', otherLine }];
    firstLines.set(key, line);
    const otherName = ownedNames.get(key);
    return otherName === undefined ? [] : [{ line, value, cause: 'serialInCollection', otherName }];
  };
}

/** What importing the table would do. Rows that hang on an unanswered question are listed as skipped. */
export async function previewImport(
  { header, rows }: Table,
  { answers, owned, thisYear, onProgress }: Circumstances,
): Promise<ImportPreview> {
  const waiting = () => onProgress(0);
  const dateOrder = (cell: string) => dateOrderShownBy(readDate(cell, thisYear));
  const decimalMark = (cell: string) => decimalMarkShownBy(splitUnit(cell).figure);
  const context: RowContext = {
    thisYear,
    hasNames: hasColumn(header, 'name'),
    priceUnit: header.priceUnit,
    buildNames: answers.buildNames,
    dateOrder: answers.dateOrder ?? (await shownBy(rows, 'purchaseDate', dateOrder, waiting)),
    decimalMark: answers.decimalMark ?? (await shownBy(rows, 'price', decimalMark, waiting)),
  };
  const ownedIds = new Set(owned.map(({ id }) => id));
  const checkSerial = serialChecker(owned);
  const { watches, errors, warnings, questions }: ImportPreview = {
    watches: [],
    errors: [],
    warnings: [],
    questions: {},
  };

  function addRow({ line, lastLine, cells, fault }: Row) {
    if (fault === 'brokenQuotes') return errors.push({ line, cause: fault, lastLine });
    if (fault) return errors.push({ line, cause: fault });
    if (ownedIds.has(cells.id ?? '')) return errors.push({ line, cause: 'alreadyImported' });
    if (cells.id === undefined && isTotal(cells)) return errors.push({ line, cause: 'totalRow' });

    const read = readWatch(cells, context);
    if ('faults' in read) {
      return read.faults.forEach(({ column, cause }) => {
        const value = cause === 'needsName' ? builtName(cells) : (cells[column] ?? '');
        errors.push({ line, cause, column, value });
        const question = QUESTIONS[cause];
        if (question) questions[question] ??= value;
      });
    }
    watches.push(read.watch);
    warnings.push(...checkSerial(line, read.watch.serial ?? ''));
    if (read.sharedSign) warnings.push({ line, cause: 'sharedCurrencySign', value: cells.price ?? '' });
  }

  await inSlices(rows, ROWS_PER_SLICE, onProgress, (slice) => slice.forEach(addRow));
  return { watches, errors, warnings, questions };
}
