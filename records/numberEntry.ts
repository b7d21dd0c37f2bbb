export type DecimalEntry = { decimal: string } | { problem: 'notANumber' | 'ambiguousNumber' };

/** Arabic-Indic and Persian digits as 0–9, without the invisible direction marks that come along when pasting. */
export function westernDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/[\u200e\u200f\u061c\u2066-\u2069]/g, '');
}

const ARABIC_DECIMAL = '\u066b';
/** Spaces, apostrophes and the Arabic thousands sign never mark a fraction. */
const ALWAYS_GROUPING = /[\s'’\u066c]/g;
/** Groups of three, or India's groups of two before the last three. */
const GROUPED = /^[1-9]\d{0,2}((_\d{3})+|(_\d{2})+_\d{3})$/;

/** Where the fraction starts: -1 when there is none, undefined when the only mark could also group thousands. */
function findDecimalMark(digits: string, groupMark: string | undefined): number | undefined {
  if (digits.includes(ARABIC_DECIMAL)) return digits.indexOf(ARABIC_DECIMAL);
  const last = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const mark = digits[last];
  if (mark === undefined || digits.indexOf(mark) !== last) return -1;
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return last;
  return mark === groupMark ? -1 : undefined;
}

/**
 * Reads a number as people type it, with either decimal separator, into exact decimal text such as `-1234.5`.
 * `1,234` and `1.234` are ambiguous unless their mark is the `groupMark` that the writer is known to use.
 */
export function parseDecimal(text: string, groupMark?: string): DecimalEntry {
  const [, sign = '', rest = ''] = /^([-+−]?)\s*([^]*)$/.exec(westernDigits(text).trim()) ?? [];
  const digits = rest.replace(ALWAYS_GROUPING, '_').replace(/،/g, ',');
  const at = findDecimalMark(digits, groupMark);
  if (at === undefined) return { problem: 'ambiguousNumber' };

  const whole = (at < 0 ? digits : digits.slice(0, at)).replace(/[.,]/g, '_');
  const fraction = at < 0 ? '' : digits.slice(at + 1);
  const wellFormed = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction);
  if (!wellFormed || whole + fraction === '') return { problem: 'notANumber' };

  const size = `${whole.replace(/_/g, '').replace(/^0+/, '') || '0'}.${fraction}`.replace(/\.?0*$/, '');
  return { decimal: sign !== '' && sign !== '+' && size !== '0' ? `-${size}` : size };
}

/** Reads a whole number, in which `28,800` and `28.800` can only mean thousands. */
export function parseWholeNumber(text: string): DecimalEntry {
  return parseDecimal(text, text.includes('.') ? '.' : ',');
}
