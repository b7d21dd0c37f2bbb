import { parseDecimal, parseWholeNumber, type DecimalEntry } from '../../records/numberEntry';
import { DECIMAL_MARKS, type DecimalMark } from './conventions';

const MARKS = { point: '.', comma: ',' };
const EXPONENT = /^\d+([.,]\d+)?e[+-]?0?\d$/i;
/** Longer text is no number, and is not searched for one. */
const MAX_LENGTH = 40;
/** A number, the dash of "1.200,–", and whatever stands before and after them. */
const WITH_UNIT = /^((?:[a-z]\.|[^\d.,+−-])*)\s*([+−-]?[\d.,\s'’٫٬،]*\d(?:e[+-]?\d+)?)(?:[.,][-–—]+)?(\D*)$/i;
const BEAT_RATE_UNIT = /^(bph|vph|b\/h|a\/h|\/h)?$/i;
const ANGLE_UNIT = /^(°|o|deg|degrees?|grad)?$/i;
const NOT_A_NUMBER = { problem: 'notANumber' } as const;

/** Signs that one currency alone uses. */
const CURRENCY_SIGNS = new Map([
  ['€', 'EUR'],
  ['EURO', 'EUR'],
  ['£', 'GBP'],
  ['₹', 'INR'],
  ['US$', 'USD'],
  ['FR.', 'CHF'],
  ['SFR.', 'CHF'],
]);
const SHARED_SIGN = /^([A-Z]{0,2}\$|¥|KR\.?)$/;
const THREE_DECIMALS = ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

export function splitUnit(cell: string): { figure: string; unit: string } {
  if (cell.length > MAX_LENGTH) return { figure: '', unit: '' };
  const [, before = '', figure = cell, after = ''] = WITH_UNIT.exec(cell) ?? [];
  const plain = EXPONENT.test(figure) ? withoutExponent(figure) : figure;
  return { figure: plain, unit: `${before} ${after}`.trim() };
}

/** Four decimals, so that the point can't be taken for a thousands mark. */
const withoutExponent = (figure: string) => Number(figure.replace(',', '.')).toFixed(4);

/** Reads a figure whose decimal mark is known, so that `1,234` is not ambiguous. */
function readFigure(figure: string, mark: DecimalMark): DecimalEntry {
  const entry = parseDecimal(figure, mark === 'point' ? ',' : '.');
  const threeDecimals = 'problem' in entry && entry.problem === 'ambiguousNumber';
  return threeDecimals ? parseDecimal(`${figure}0`) : entry;
}

export function readBeatRate(cell: string): DecimalEntry {
  const { figure, unit } = splitUnit(cell);
  return BEAT_RATE_UNIT.test(unit) ? parseWholeNumber(figure) : NOT_A_NUMBER;
}

/** No angle reaches a thousand, so its mark is always a decimal one. */
export function readAngle(cell: string): DecimalEntry {
  const { figure, unit } = splitUnit(cell);
  return ANGLE_UNIT.test(unit) ? readFigure(figure, figure.includes(',') ? 'comma' : 'point') : NOT_A_NUMBER;
}

/** The decimal mark that a figure gives away, as `12,5` and `1.200,00` do. */
export function decimalMarkShownBy(figure: string): DecimalMark | undefined {
  const entry = parseDecimal(figure);
  const [mark] = /[.,](?=\d+$)/.exec(figure) ?? [];
  const isFraction = 'decimal' in entry && mark !== undefined && figure.split(mark).length === 2;
  return isFraction ? DECIMAL_MARKS.find((name) => MARKS[name] === mark) : undefined;
}

export const lacksThousandths = (currency: string | null): boolean =>
  currency !== null && !THREE_DECIMALS.includes(currency);

/** In a currency without thousandths, `4,500` and `4.500` are thousands unless the file shows otherwise. */
export function readAmount(
  figure: string,
  mark: DecimalMark | undefined,
  noThousandths: boolean,
): DecimalEntry {
  if (mark) return readFigure(figure, mark);
  return noThousandths ? parseWholeNumber(figure) : parseDecimal(figure);
}

/** A currency's code; `shared` for a sign such as `$` that several use; null for anything else. */
export function readCurrency(text: string): { code: string } | 'shared' | null {
  const sign = text.toUpperCase();
  const code = CURRENCY_SIGNS.get(sign) ?? /^[$€£¥]? ?([A-Z]{3})( ?[$€£¥])?$/.exec(sign)?.[1];
  if (code) return { code };
  return SHARED_SIGN.test(sign) ? 'shared' : null;
}
