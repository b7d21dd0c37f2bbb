import { lightFormat } from 'date-fns/lightFormat';
import type { Language } from '../locales';
import { parseDecimal } from '../records/numberEntry';
import { DAY_MS, fromLocalDay, HOUR_MS, MINUTE_MS } from '../records/time';
import { createTranslate, type Translate } from './translate';

export const DATE_PATTERNS = { dmy: 'dd/MM/yyyy', mdy: 'MM/dd/yyyy', ymd: 'yyyy-MM-dd' } as const;

/** How the owner reads: the device's habits, with their own choices laid over. */
export interface Conventions {
  language: Language;
  /** A BCP 47 tag in that language, such as `de-CH`. */
  tag: string;
  /** Null for the order and month names of `tag`. */
  dateOrder: keyof typeof DATE_PATTERNS | null;
  hour12: boolean;
}

export interface Locale {
  language: Language;
  rtl: boolean;
  t: Translate;
  format: Formats;
}

export type Formats = ReturnType<typeof createFormats>;
type Moment = string | number | Date;

const AGE_UNITS = [
  ['years', 365 * DAY_MS],
  ['months', 30 * DAY_MS],
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
] as const;

/** Intl's formatters are slow to make, above all on Android, so each is made once and only when needed. */
function cached<Options, Formatter>(make: (options: Options) => Formatter): (options: Options) => Formatter {
  const made = new Map<string, Formatter>();
  return (options) => {
    const key = JSON.stringify(options);
    const formatter = made.get(key) ?? make(options);
    made.set(key, formatter);
    return formatter;
  };
}

function createFormats({ tag, dateOrder, hour12 }: Conventions, rtl: boolean, t: Translate) {
  const numbers = cached((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(tag, options));
  const dates = cached(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(`${tag}-u-ca-gregory`, options),
  );
  const hours: Intl.DateTimeFormatOptions = hour12
    ? { hour: 'numeric', hour12 }
    : { hour: '2-digit', hourCycle: 'h23' };
  const decimalMark = numbers({}).format(1.5).includes(',') ? ',' : '.';

  /** Keeps a figure reading left to right, sign first, inside right-to-left text. */
  const isolate = (figure: string) => (rtl ? `\u2066${figure}\u2069` : figure);
  const unsigned = (value: number, digits: number) =>
    numbers({ minimumFractionDigits: digits, maximumFractionDigits: digits }).format(Math.abs(value));
  const withSign = (value: number, digits: number, plus: string) => {
    const size = unsigned(value, digits);
    const sign = size === unsigned(0, digits) ? '' : value < 0 ? '−' : plus;
    return sign === '' ? size : isolate(sign + size);
  };
  const signed = (value: number, digits = 1) => withSign(value, digits, '+');
  const date = (moment: Moment) =>
    dateOrder
      ? isolate(lightFormat(new Date(moment), DATE_PATTERNS[dateOrder]))
      : dates({ year: 'numeric', month: 'short', day: 'numeric' }).format(new Date(moment));
  const time = (moment: Moment) => dates({ ...hours, minute: '2-digit' }).format(new Date(moment));
  const groupMark = decimalMark === ',' ? '.' : ',';

  return {
    isolate,
    signed,
    date,
    time,
    /** The mark that this reader would group thousands with: see `parseDecimal`. */
    groupMark,
    number: (value: number, digits = 0) => withSign(value, digits, ''),
    /** "+3.0 s/day" */
    rate: (secPerDay: number) => t('units.rate', { value: signed(secPerDay) }),
    /** A calendar day, `YYYY-MM-DD`. */
    day: (day: string) => date(fromLocalDay(day)),
    dateTime: (moment: Moment) => t('units.dateTime', { date: date(moment), time: time(moment) }),
    /** The time to the second. */
    clock: (moment: Moment) =>
      dates({ ...hours, minute: '2-digit', second: '2-digit' }).format(new Date(moment)),
    /** Any other parts of a date, such as its weekday. */
    dateParts: (moment: Moment, parts: Intl.DateTimeFormatOptions) => dates(parts).format(new Date(moment)),
    /** An exact amount: it never has more digits than a number holds. */
    money(amount: string, currency?: string | null) {
      const digits = amount.includes('.') ? Math.max(2, amount.length - amount.indexOf('.') - 1) : 0;
      const style = currency ? ({ style: 'currency', currency } as const) : {};
      return numbers({ ...style, minimumFractionDigits: digits, maximumFractionDigits: digits }).format(
        Number(amount),
      );
    },
    /** A stored number as the text of a form field, which reads back as the same number. */
    entry(value: string | number | null | undefined) {
      const text = String(value ?? '').replace('.', decimalMark);
      return text !== '' && 'problem' in parseDecimal(text, groupMark) ? `${text}0` : text;
    },
    ago(moment: Moment, nowMs: number) {
      const age = nowMs - new Date(moment).getTime();
      const unit = AGE_UNITS.find(([, ms]) => age >= ms);
      return unit ? t(`ago.${unit[0]}`, { count: Math.floor(age / unit[1]) }) : t('ago.now');
    },
  };
}

export function createLocale(conventions: Conventions): Locale {
  const { language } = conventions;
  const rtl = language === 'ar';
  const t: Translate = createTranslate(language, (count) => format.number(count));
  const format = createFormats(conventions, rtl, t);
  return { language, rtl, t, format };
}
