import { adviceFor, COACH_POSITIONS } from './coach';

const advice = (...rates) =>
  adviceFor(
    rates.map((rateSecPerDay, i) => ({
      position: COACH_POSITIONS[i],
      rateSecPerDay,
      rateUncertaintySecPerDay: 3 + i,
    })),
  );

test.each([
  [12, 6, 9, 1],
  [4, -20, -8, -1],
  [2, 2, 2, 0],
  [-2, -2, -2, 0],
  [2.04, 2.04, 2, 0],
  [2.1, 2.1, 2.1, 1],
  [30, -29, 0.5, 0],
])('%d and %d average %d, with sign %d', (dialUp, crownDown, averageSecPerDay, sign) => {
  expect(advice(dialUp, crownDown)).toEqual({ averageSecPerDay, sign, uncertaintySecPerDay: 2.5 });
});

test('unreliable measurements give no advice, even when they cancel out', () => {
  expect(advice(1200, -1190)).toBeNull();
});

test('one position gives no advice', () => {
  expect(advice(12)).toBeNull();
});
