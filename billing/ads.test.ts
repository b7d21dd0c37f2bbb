import { mayRequestAd } from './ads';

it('allows an ad in one case only', () => {
  const cases = ['unknown', 'granted', 'denied'].flatMap((consent) =>
    [false, true].flatMap((pro) =>
      [false, true].map((timegrapherOnScreen) => ({ consent, pro, timegrapherOnScreen })),
    ),
  );
  expect(cases.filter(mayRequestAd)).toEqual([
    { consent: 'granted', pro: false, timegrapherOnScreen: false },
  ]);
});
