import type { DayRange } from '../../db/histories';
import type { Store } from '../../db/store';
import { toLocalDay } from '../../records/time';
import type { Locale } from '../../utils/formats';
import type { OnProgress } from '../progress';
import { markup, type Content, type Html } from './html';
import { aside, page, typed, type PrintDocument } from './layout';
import {
  findExcess,
  loadWatchRecords,
  type ReportChoices,
  type TooLarge,
  type WatchRecords,
} from './reportData';
import {
  readingsTable,
  resultsTable,
  serviceTable,
  sessionsTable,
  watchFacts,
  wearTable,
} from './reportTables';

export interface ReportTools {
  store: Store;
  locale: Locale;
  /** A photo as base64 JPEG at print size, or null when its file is missing. */
  readPhoto(localPath: string): Promise<string | null>;
  onProgress: OnProgress;
}

export type ReportOutcome =
  | {
      document: PrintDocument;
      /** History was asked for, and no watch has any in the range. */ empty: boolean;
    }
  | { tooLarge: TooLarge };

function describeRange({ from, to }: DayRange, { t, format }: Locale): string {
  if (from && to) return t('report.range.between', { from: format.day(from), to: format.day(to) });
  if (from) return t('report.range.from', { from: format.day(from) });
  return to ? t('report.range.to', { to: format.day(to) }) : t('report.range.all');
}

async function photoStrip(
  { photoPaths }: WatchRecords,
  { locale, readPhoto }: ReportTools,
): Promise<Content> {
  const images: Html[] = [];
  for (const path of photoPaths) {
    const jpeg = path && (await readPhoto(path));
    if (jpeg)
      images.push(markup`<img alt="${locale.t('report.photo')}" src="data:image/jpeg;base64,${jpeg}">`);
  }
  const missing = photoPaths.length - images.length;
  return [images, missing > 0 && aside(locale.t('report.missingPhotos', { missing }))];
}

/** The parts of a watch's history that have anything in them. */
async function history(
  records: WatchRecords,
  { sections }: ReportChoices,
  locale: Locale,
  pause: () => Promise<void>,
) {
  const { sessions, results, wear, service } = records;
  const readings: Content[] = [];
  for (const session of sections.includes('readings') ? sessions : []) {
    if (session.readings.length > 0) readings.push(readingsTable(session, locale));
    await pause();
  }
  const parts = [
    ['sessions', sections.includes('sessions') && sessions.length > 0 && sessionsTable(sessions, locale)],
    ['manual', readings.length > 0 && readings],
    ['timegrapher', results.length > 0 && resultsTable(results, locale)],
    ['wear', wear.length > 0 && wearTable(wear, locale)],
    ['service', service.length > 0 && serviceTable(service, locale)],
  ] as const;
  return parts.flatMap(([name, content]) =>
    content ? [markup`<h3>${locale.t(`report.parts.${name}`)}</h3>${content}`] : [],
  );
}

export async function buildReport(choices: ReportChoices, tools: ReportTools): Promise<ReportOutcome> {
  const { store, locale, onProgress } = tools;
  const { t, format } = locale;
  const { watchIds, sections, range } = choices;
  const tooLarge = await store.read((reader) => findExcess(reader, choices));
  if (tooLarge) return { tooLarge };

  const body: Html[] = [];
  let empty = sections.length > 0;
  for (const [index, watchId] of watchIds.entries()) {
    const pause = () => onProgress(index / watchIds.length);
    await pause();
    const records = await store.read((reader) => loadWatchRecords(reader, watchId, choices));
    if (!records) continue;
    const parts = await history(records, choices, locale, pause);
    empty &&= parts.length === 0;
    body.push(
      markup`<h2>${typed(records.watch.name)}</h2>${watchFacts(records.watch, locale)}${await photoStrip(records, tools)}${
        parts.length === 0 && sections.length > 0 ? aside(t('report.noRecords')) : parts
      }`,
    );
  }

  const now = store.sources.now();
  const hasRates = sections.includes('readings') || sections.includes('sessions');
  const html = page(locale, {
    title: t('report.title'),
    subtitle: `${describeRange(range, locale)} · ${t('report.made', { date: format.date(now) })}`,
    body,
    caveats: [
      t('report.caveat'),
      ...(hasRates && (range.from ?? range.to) ? [t('report.rangeRates')] : []),
      ...(hasRates ? [t('caveats.manual')] : []),
      ...(sections.includes('readings') ? [t('caveats.acoustic')] : []),
    ],
  });
  return { document: { name: `watch-report-${toLocalDay(now)}`, html }, empty };
}
