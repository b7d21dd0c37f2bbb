import fc from 'fast-check';
import { compareVersions, emailSchema } from './protocol';

const version = (rest) => ({
  type: 'watch',
  id: 'a',
  updatedAt: '2026-03-01T12:00:00.000Z',
  deleted: false,
  data: {},
  ...rest,
});

describe('compareVersions', () => {
  test.each([
    ['a later time', { updatedAt: '2026-03-01T12:00:00.001Z' }, { data: { z: 1 } }],
    ['a later tombstone', { updatedAt: '2026-03-01T12:00:01Z', deleted: true }, {}],
    ['a later instant that reads earlier', { updatedAt: '2026-03-01T08:00:00-05:00' }, {}],
    [
      'a later microsecond',
      { updatedAt: '2026-03-01T12:00:00.000010Z' },
      { updatedAt: '2026-03-01T12:00:00.000009Z' },
    ],
    ['a live record at the time of a tombstone', {}, { deleted: true, data: { z: 1 } }],
  ])('%s wins', (_name, winner, loser) => {
    expect(compareVersions(version(winner), version(loser))).toBeGreaterThan(0);
    expect(compareVersions(version(loser), version(winner))).toBeLessThan(0);
  });

  test('key order and the spelling of the instant make no new version', () => {
    const a = version({ data: { x: 1, y: [{ p: 1, q: 2 }], unset: undefined } });
    const b = version({ data: { y: [{ q: 2, p: 1 }], x: 1 }, updatedAt: '2026-03-01T13:00:00.000000+01:00' });
    expect(compareVersions(a, b)).toBe(0);
  });

  test('the same version wins in whatever order they arrive', () => {
    const versions = fc
      .record({
        type: fc.constantFrom('watch', 'session'),
        updatedAt: fc.constantFrom('2026-03-01T12:00:00Z', '2026-03-01T12:00:01Z'),
        deleted: fc.boolean(),
        data: fc.json({ maxDepth: 2 }).map((text) => JSON.parse(text)),
      })
      .map(version);
    const last = (list) => list.reduce((held, next) => (compareVersions(next, held) > 0 ? next : held));
    const orders = fc
      .array(versions, { minLength: 2 })
      .chain((list) => fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })));
    fc.assert(
      fc.property(orders, ([one, other]) => void expect(last(one)).toEqual(last(other))),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('emailSchema', () => {
  test.each([
    ['  Owner@Example.COM\n', 'owner@example.com'],
    ["o'neil+watches@mail.example.org", "o'neil+watches@mail.example.org"],
    ['Ju\u0308rgen@Bücher.example', 'j\u00fcrgen@bücher.example'],
  ])('reads %j', (typed, address) => expect(emailSchema.parse(typed)).toBe(address));

  test.each([
    '',
    'owner',
    'owner@example',
    'own er@example.com',
    'a@example.com,b@example.com',
    'Owner <a@example.com>',
    'a@example.com\r\nBcc: b@example.com',
    'a\0@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('refuses %j', (typed) => expect(emailSchema.safeParse(typed).success).toBe(false));
});
