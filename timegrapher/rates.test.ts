import fc from 'fast-check';
import { amplitudeFromLift, correctionFrom, correctRate, liftTimeSec } from './rates';

test('a sample clock 20 ppm fast reads a perfect watch slow, and its correction undoes that', () => {
  const measured = (1 / (1 + 20e-6) - 1) * 86400;
  expect(correctionFrom(measured, 0)).toBeCloseTo(1.728, 9);
  expect(correctRate(measured, 1.728)).toBeCloseTo(0, 9);
});

test('the correction from a known watch gives its known rate back', () => {
  const rate = fc.double({ min: -1000, max: 1000, noNaN: true });
  fc.assert(
    fc.property(rate, rate, (measured, known) => {
      expect(correctRate(measured, correctionFrom(measured, known))).toBeCloseTo(known, 9);
    }),
    { seed: 1 },
  );
});

test('a 28800 bph balance at 270° crosses 52° in 7.67 ms', () => {
  expect(liftTimeSec(270, 52, 0.25)).toBeCloseTo(0.007675, 6);
  expect(amplitudeFromLift(0.007675, 52, 0.25)).toBeCloseTo(270, 1);
});
