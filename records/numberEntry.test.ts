import fc from 'fast-check';
import { parseDecimal, parseWholeNumber } from './numberEntry';

test.each([
  ['52', '52'],
  ['100', '100'],
  ['52,5', '52.5'],
  [' 52.50 ', '52.5'],
  ['.5', '0.5'],
  ['7.', '7'],
  ['007', '7'],
  ['0,125', '0.125'],
  ['-0', '0'],
  ['−3,2', '-3.2'],
  ['+3.2', '3.2'],
  ['1,234.56', '1234.56'],
  ['1.234,56', '1234.56'],
  ['1.234.567', '1234567'],
  ['1 234,5', '1234.5'],
  ["12'500.00", '12500'],
  ['1,25,000', '125000'],
  ['١٬٢٣٤٫٥', '1234.5'],
  ['۵۲', '52'],
  ['1234.567', '1234.567'],
])('%s reads as %s', (text, decimal) => {
  expect(parseDecimal(text)).toEqual({ decimal });
});

test.each(['', '-', '.', 'abc', '1e3', '1,2,3', '12 5', '1..2', '1.2,3.4', '0x10', '--1'])(
  '%j is no number',
  (text) => {
    expect(parseDecimal(text)).toEqual({ problem: 'notANumber' });
  },
);

test('a lone mark before three digits groups only for a writer who groups with it', () => {
  expect(parseDecimal('4,500')).toEqual({ problem: 'ambiguousNumber' });
  expect(parseDecimal('4.500', ',')).toEqual({ problem: 'ambiguousNumber' });
  expect(parseDecimal('4,500', ',')).toEqual({ decimal: '4500' });
  expect(['28,800', '28.800', '28 800'].map(parseWholeNumber)).toEqual(Array(3).fill({ decimal: '28800' }));
});

test('reads back what each language writes', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR', 'ar-EG', 'en-IN');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e9 }), locales, (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseDecimal(text)).toEqual({ decimal: String(cents / 100) });
    }),
    { seed: 1 },
  );
});
