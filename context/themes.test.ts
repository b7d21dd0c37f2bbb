import { THEMES } from './themes';

function luminance(colour) {
  const [red, green, blue] = colour
    .match(/^#(\w\w)(\w\w)(\w\w)$/)
    .slice(1)
    .map((hex) => {
      const channel = parseInt(hex, 16) / 255;
      return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [one, other] = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(one / other, other / one);
}

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

it.each(Object.entries(THEMES))('%s holds all its text to AA contrast', (_, theme) => {
  const pairs = [
    ...['ink', 'muted', 'action', 'good', 'warning', 'danger'].flatMap((tone) => [
      [theme[tone], theme.ground],
      [theme[tone], theme.card],
    ]),
    [theme.onAction, theme.action],
    ...theme.features.map(({ ink, fill }) => [ink, fill]),
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
