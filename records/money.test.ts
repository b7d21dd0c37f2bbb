import { totalsByCurrency } from './money';

test.each([
  [['0.1', '0.2'], '0.3'],
  [['99.50', '0.5'], '100'],
  [['0', '0.000'], '0'],
  [['0.001'], '0.001'],
  [Array(100).fill('999999999999.999'), '99999999999999.9'],
])('sum %# is exact', (costs, amount) => {
  expect(totalsByCurrency(costs.map((cost) => ({ cost, currency: 'EUR' })))).toEqual([
    { currency: 'EUR', amount },
  ]);
});

test('currencies are never summed, with each other or with costs that name none', () => {
  expect(
    totalsByCurrency([
      { cost: '450', currency: 'EUR' },
      { cost: '80', currency: 'USD' },
      { cost: '5' },
      { cost: '6', currency: null },
      { cost: null, currency: 'CHF' },
      { cost: '49.9', currency: 'EUR' },
    ]),
  ).toEqual([
    { currency: 'EUR', amount: '499.9' },
    { currency: 'USD', amount: '80' },
    { currency: null, amount: '11' },
  ]);
});
