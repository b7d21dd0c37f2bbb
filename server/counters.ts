import { sql } from 'kysely';
import { sha256 } from './digest';
import { Refusal } from './errors';
import type { Services } from './services';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const WINDOW_MS = {
  codesPerAddress: HOUR,
  codesPerIp: HOUR,
  guessesPerAddress: 24 * HOUR,
  guessesPerIp: 24 * HOUR,
  requestsPerAccount: MINUTE,
};
type Rate = keyof typeof WINDOW_MS;

const counterName = (rate: Rate, who: string) => `${rate}:${sha256(who).slice(0, 32)}`;

/** Counts one use, and refuses it past the limit. The count is in the database, so instances share it. */
export async function spend({ db, now, limits }: Services, rate: Rate, who: string): Promise<void> {
  const time = now();
  const windowEnd = time + WINDOW_MS[rate];
  // A window that ends far ahead was opened under a wrong clock, and must not outlast its correction.
  const open = sql`counters.resets_at > ${time} and counters.resets_at <= ${windowEnd + HOUR}`;
  const counter = await db
    .insertInto('counters')
    .values({ name: counterName(rate, who), used: 1, resets_at: windowEnd })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({
        used: sql`case when ${open} then counters.used + 1 else 1 end`,
        resets_at: sql`case when ${open} then counters.resets_at else excluded.resets_at end`,
      }),
    )
    .returning(['used', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (counter.used <= limits[rate]) return;
  const seconds = Math.ceil((counter.resets_at - time) / 1000);
  throw new Refusal('rate_limited', `Too many requests. Try again in ${seconds} s.`, seconds);
}

/** Takes back one use. Counting first and refunding after keeps parallel requests within the limit. */
export async function refund({ db }: Services, rate: Rate, who: string): Promise<void> {
  await db
    .updateTable('counters')
    .set((row) => ({ used: row('used', '-', 1) }))
    .where('name', '=', counterName(rate, who))
    .execute();
}
