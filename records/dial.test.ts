import fc from 'fast-check';
import { comingMinute, dialInstant, expectOffset, isJump } from './dial';
import { draftReading } from './readingDraft';
import { DAY_MS, MINUTE_MS, toInstant } from './time';

const NOON = Date.parse('2026-03-01T12:00:00Z');
const readings = (...points) =>
  points.map(([day, offsetSec]) => ({
    takenAt: toInstant(NOON + day * DAY_MS),
    offsetSec,
    referenceUncertaintyMs: 20,
  }));
const moment = (atMs) => ({ atMs, referenceSource: 'network', referenceUncertaintyMs: 20 });

test.each([
  ['past noon', { hours: 12, minutes: 0, seconds: 3 }, -2, 5],
  ['before noon', { hours: 11, minutes: 59, seconds: 57 }, 2, -5],
  ['typed as midnight', { hours: 0, minutes: 0, seconds: 3.5 }, -2, 5.5],
  ['typed on a 24-hour clock', { hours: 23, minutes: 59, seconds: 57 }, 2, -5],
])('a time %s is the nearest one', (_, shown, secondsFromNoon, offsetSec) => {
  const atMs = NOON + secondsFromNoon * 1000;
  expect((dialInstant(shown, 0, atMs) - atMs) / 1000).toBe(offsetSec);
});

test('a typed time gives the true offset in any dial zone, also for a watch many hours off', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -48, max: 56 }),
      fc.integer({ min: -30_000, max: 30_000 }),
      fc.integer({ min: -600, max: 600 }),
      fc.integer({ min: 1, max: 1e7 }),
      (quarters, lastOffset, drift, elapsedSec) => {
        const atMs = NOON + elapsedSec * 1000;
        const dial = new Date(atMs + (lastOffset + drift) * 1000 + quarters * 15 * MINUTE_MS);
        const shown = {
          hours: dial.getUTCHours() % 12,
          minutes: dial.getUTCMinutes(),
          seconds: dial.getUTCSeconds(),
        };
        const session = { dialUtcOffsetMin: quarters * 15, readings: readings([0, lastOffset]) };
        expect(draftReading(moment(atMs), shown, session).times.offsetSec).toBe(lastOffset + drift);
      },
    ),
    { seed: 1 },
  );
});

test('the coming minute follows the expected offset, and waits for a watch that is a little late', () => {
  expect(comingMinute(NOON + 20_000, 90, null)).toBe(NOON + 2 * MINUTE_MS);
  expect(comingMinute(NOON + 10_000, 0, null)).toBe(NOON);
  expect(comingMinute(NOON + 20_000, 0, null)).toBe(NOON + MINUTE_MS);
});

test('once corrected, the coming minute is right at every later full minute of the watch', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -600_000, max: 600_000 }),
      fc.nat(59_999),
      fc.nat(5),
      (offsetMs, phaseMs, missed) => {
        const atMs = NOON + phaseMs;
        const minuteMs = Math.ceil((atMs + offsetMs) / MINUTE_MS) * MINUTE_MS;
        const reached = minuteMs + missed * MINUTE_MS;
        expect(comingMinute(reached - offsetMs, 0, { minuteMs, atMs })).toBe(reached);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['a first reading', [], 0, 5000, false],
  ['an old watch’s first day', [[0, 0]], 1, 80, false],
  [
    'a night in another position',
    [
      [0, 0],
      [2, 6],
    ],
    3,
    -8,
    false,
  ],
  [
    'a steady fast watch after a week',
    [
      [0, 0],
      [1, 200],
    ],
    8,
    1650,
    false,
  ],
  [
    'a wrong minute',
    [
      [0, 0],
      [2, 6],
    ],
    3,
    69,
    true,
  ],
  [
    'a watch set back to the second',
    [
      [0, 0],
      [20, 100],
    ],
    21,
    0,
    true,
  ],
  ['a watch that stopped', [[0, 0]], 3, -9000, true],
])('%s: jump or not', (_, points, day, offsetSec, jump) => {
  expect(isJump(offsetSec, expectOffset(readings(...points), NOON + day * DAY_MS))).toBe(jump);
});
