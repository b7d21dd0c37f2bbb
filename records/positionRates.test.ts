import { positionRates } from './positionRates';
import { HOUR_MS, toInstant } from './time';

const session = (...readings) => ({
  readings: readings.map(([hours, offsetSec, position]) => ({
    takenAt: toInstant(hours * HOUR_MS),
    offsetSec,
    position,
  })),
});

test('a rate is total drift over total time, not the mean of the intervals’ rates', () => {
  expect(positionRates([session([0, 0, 'wrist'], [12, 2, 'dialUp'], [48, 3, 'dialUp'])])).toEqual([
    { position: 'dialUp', secPerDay: 1.5, intervals: 2, days: 2, rough: false },
  ]);
});

test('an interval belongs to the reading that closes it', () => {
  expect(positionRates([session([0, 10, 'crownUp'], [24, 6, 'wrist'], [36, 9, 'dialUp'])])).toMatchObject([
    { position: 'dialUp', secPerDay: 6, intervals: 1 },
    { position: 'wrist', secPerDay: -4, intervals: 1 },
  ]);
});

test('no interval crosses a reset', () => {
  const sessions = [
    session([0, 0, 'dialUp'], [24, 4, 'dialUp']),
    session([48, -90, 'dialUp'], [72, -88, 'dialUp']),
  ];
  expect(positionRates(sessions)).toMatchObject([{ secPerDay: 3, intervals: 2 }]);
});

test('sessions of one reading or none give no bars', () => {
  expect(positionRates([session(), session([0, 0, 'dialUp']), session([24, 5, 'dialUp'])])).toEqual([]);
});

test.each([
  [0, null, true],
  [0.5, null, true],
  [6, 4, true],
  [12, 2, false],
])('one second over %d h gives %s, rough: %s', (hours, secPerDay, rough) => {
  expect(positionRates([session([0, 0, 'wrist'], [hours, 1, 'wrist'])])).toMatchObject([
    { secPerDay, rough },
  ]);
});
