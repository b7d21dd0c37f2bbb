import { MINUTE_MS } from '../records/time';
import { AFTER_EDIT_MS, POLL_MS, Schedule } from './schedule';

const failure = (problem, retryAfterMs = 0) => ({ ok: false, problem, retryAfterMs });
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

let outcome, rounds, schedule;
beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  outcome = { ok: true };
  rounds = [];
  schedule = new Schedule(
    async () => (rounds.push(Date.now()), outcome),
    () => 1,
  );
});
afterEach(() => jest.useRealTimers());

test('syncs on waking, once for a burst of edits, and at intervals', async () => {
  schedule.wake();
  await pass(5000);
  for (let edit = 0; edit < 3; edit++) schedule.edited();
  await pass(AFTER_EDIT_MS + POLL_MS);
  expect(rounds).toEqual([0, 5000 + AFTER_EDIT_MS, 5000 + AFTER_EDIT_MS + POLL_MS]);
});

test('an edit during a round gets a round of its own', async () => {
  schedule.wake();
  schedule.edited();
  await pass(AFTER_EDIT_MS);
  expect(rounds).toEqual([0, AFTER_EDIT_MS]);
});

test('sends a waiting edit as the app leaves, and nothing after that', async () => {
  schedule.wake();
  await pass(100);
  schedule.edited();
  schedule.sleep();
  await pass(60 * MINUTE_MS);
  expect(rounds).toEqual([0, 100]);
});

test('backs off up to ten minutes, edits or not, and starts over when woken', async () => {
  outcome = failure('unreachable');
  schedule.wake();
  await pass(1);
  schedule.edited();
  await pass(40 * MINUTE_MS);
  expect(rounds.slice(1).map((at, i) => (at - rounds[i]) / 1000)).toEqual([
    4, 8, 16, 32, 64, 128, 256, 512, 600, 600,
  ]);
  rounds.length = 0;
  schedule.wake();
  await pass(4000);
  expect(rounds).toHaveLength(2);
});

test.each([
  [failure('rateLimited', 2 * MINUTE_MS), [0, 2 * MINUTE_MS]],
  [failure('unauthorized'), [0]],
])('after %j the rounds are at %j', async (failed, expected) => {
  outcome = failed;
  schedule.wake();
  await pass(3 * MINUTE_MS);
  expect(rounds).toEqual(expected);
});
