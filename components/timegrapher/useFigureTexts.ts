import { useLocale } from '../../context/locale';
import type { ResultFields } from '../../records/takes';

export const NO_VALUE = '—';

/** The timegrapher's figures in words, the same wherever they are shown. */
export function useFigureTexts() {
  const { t, format } = useLocale();
  // Rounded up, so that it never claims more than was measured. The ± stands where the language puts a sign.
  const uncertainty = (secPerDay: number) =>
    format.rate(Math.max(1, Math.ceil(10 * secPerDay)) / 10).replace('+', '±');
  return {
    /** Tenths are left off where they would mean nothing. */
    rate: (secPerDay: number) => format.signed(secPerDay, Math.abs(secPerDay) < 100 ? 1 : 0),
    uncertainty,
    /** A stored result's ±, which one from another app may lack. */
    range: ({ rateUncertaintySecPerDay: range }: ResultFields) =>
      range == null ? undefined : uncertainty(range),
    ms: (value: number) => t('units.ms', { value: format.number(value, 1) }),
    degrees: (value: number) => t('units.degrees', { value: format.number(value) }),
    liftAngle: (value: number) =>
      t('units.degrees', { value: format.number(value, Number.isInteger(value) ? 0 : 1) }),
    bph: (value: number) => t('units.bph', { value: format.number(value) }),
    duration: (seconds: number) =>
      seconds < 120
        ? t('units.seconds', { value: format.number(Math.floor(seconds)) })
        : t('timegrapher.progress.minutes', { value: format.number(Math.floor(seconds / 60)) }),
  };
}
