import { runInHermes } from '../scripts/hermes';

it('sells and renews a subscription in the Hermes VM', () => {
  expect(runInHermes('testing/billingInHermes.ts').trim()).toBe(
    'renewal 2028-03-31, renewal 2028-02-29, purchase 2028-01-31, trial 2028-01-24',
  );
});
