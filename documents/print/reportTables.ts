import { isUnreliableRate, rateBetween } from '../../records/rates';
import type { SessionWithReadings } from '../../records/sessions';
import type { ServiceEntry, TimegrapherResult, Watch, WearEntry } from '../../records/shapes';
import type { Locale } from '../../utils/formats';
import { describeSession } from './comparison';
import { driftChart } from './driftChart';
import { markup, type Content, type Html } from './html';
import { table, typed } from './layout';

const NONE = '–';

export function watchFacts(watch: Watch, { t, format }: Locale): Html {
  const facts = {
    brand: watch.brand,
    model: watch.model,
    reference: watch.reference,
    serial: watch.serial,
    movement: watch.movement,
    beatRateBph: t('units.bph', { value: format.number(watch.beatRateBph) }),
    purchaseDate: watch.purchaseDate && format.day(watch.purchaseDate),
    price: watch.price && format.money(watch.price, watch.currency),
    notes: watch.notes,
  };
  const entries = (Object.keys(facts) as (keyof typeof facts)[]).map(
    (name) =>
      facts[name] &&
      markup`<div><dt>${t(`fields.${name}`)}</dt><dd class="note">${typed(facts[name])}</dd></div>`,
  );
  return markup`<dl>${entries}</dl>`;
}

export function sessionsTable(sessions: SessionWithReadings[], locale: Locale): Html {
  const facts = ['started', 'rate', 'readings', 'coverage'] as const;
  return table(
    facts.map((fact) => locale.t(`compare.facts.${fact}`)),
    sessions.map((session) => {
      const described = describeSession(session, locale);
      return { cells: facts.map((fact) => described[fact]) };
    }),
  );
}

/** One session's readings. No rate reaches back into the session before. */
export function readingsTable(session: SessionWithReadings, locale: Locale): Content {
  const { t, format } = locale;
  const { readings } = session;
  const { started, rate } = describeSession(session, locale);
  const rows = readings.map((reading, index) => {
    const before = readings[index - 1];
    const sinceBefore = before ? rateBetween(before, reading) : null;
    return {
      note: reading.note,
      cells: [
        format.dateTime(reading.takenAt),
        t('units.seconds', { value: format.signed(reading.offsetSec) }),
        sinceBefore === null ? NONE : format.rate(sinceBefore),
        t(`positions.${reading.position}`),
        t(`timeSource.${reading.referenceSource}`),
      ],
    };
  });
  return [
    markup`<h4>${t('report.sessionFrom', { date: started, rate })}</h4>`,
    driftChart(readings, locale),
    table(
      [
        t('fields.date'),
        t('report.offset'),
        t('report.sinceLast'),
        t('fields.position'),
        t('report.reference'),
      ],
      rows,
    ),
  ];
}

export function resultsTable(results: TimegrapherResult[], { t, format }: Locale): Html {
  const measure = (unit: 'ms' | 'degrees', value: number | null | undefined, digits: number) =>
    typeof value === 'number' ? t(`units.${unit}`, { value: format.number(value, digits) }) : NONE;
  return table(
    [
      t('fields.date'),
      t('report.rate'),
      t('report.beatError'),
      t('report.amplitude'),
      t('fields.position'),
      t('report.signal'),
    ],
    results.map((result) => ({
      cells: [
        format.dateTime(result.measuredAt),
        [
          format.rate(result.rateSecPerDay),
          isUnreliableRate(result.rateSecPerDay) && markup`<br><b>${t('report.unreliable')}</b>`,
        ],
        measure('ms', result.beatErrorMs, 1),
        measure('degrees', result.amplitudeDeg, 0),
        t(`positions.${result.position}`),
        t(`report.quality.${result.quality}`),
      ],
    })),
  );
}

export function wearTable(entries: WearEntry[], { t, format }: Locale): Html {
  const days = new Set(entries.map(({ date }) => date));
  return table(
    [t('report.wearDays', { days: days.size })],
    entries.map(({ date, note }) => ({ cells: [format.day(date)], note })),
  );
}

/** Costs have no total: they may be in different currencies. */
export function serviceTable(entries: ServiceEntry[], { t, format }: Locale): Html {
  const hasCosts = entries.some(({ cost }) => cost);
  return table(
    [t('fields.date'), t('report.work'), t('report.provider'), ...(hasCosts ? [t('report.cost')] : [])],
    entries.map(({ date, kind, provider, cost, currency, notes }) => ({
      note: notes,
      cells: [
        format.day(date),
        t(`serviceKinds.${kind}`),
        typed(provider) ?? NONE,
        ...(hasCosts ? [cost ? format.money(cost, currency) : NONE] : []),
      ],
    })),
  );
}
