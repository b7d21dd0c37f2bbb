import { runInHermes } from '../../scripts/hermes';

test('a spreadsheet’s file reads the same in the Hermes VM', () => {
  expect(JSON.parse(runInHermes('testing/importInHermes.ts'))).toMatchObject({
    watches: [
      {
        name: 'Glashütte',
        serial: '007',
        beatRateBph: 28800,
        purchaseDate: '2019-03-24',
        price: '1249.5',
        currency: 'EUR',
        notes: 'eins\nzwei',
      },
      { name: 'Tudor', purchaseDate: '2019-02-01' },
    ],
    errors: [
      { line: 6, cause: 'required' },
      { line: 6, cause: 'beatRateRange' },
    ],
    warnings: [{ line: 7, cause: 'duplicateSerial', otherLine: 4 }],
  });
});
