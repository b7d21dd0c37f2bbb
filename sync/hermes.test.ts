import { runInHermes } from '../scripts/hermes';

test('versions and their finer stamps are read and ordered alike in the Hermes VM', () => {
  expect(JSON.parse(runInHermes('testing/syncInHermes.ts'))).toEqual({
    repaired: {
      type: 'photo',
      id: 'p',
      updatedAt: '2026-03-01T08:00:00.99911Z',
      deleted: false,
      data: { watchId: 'w', $sync: { edits: '0123abcd' } },
    },
    order: [1, 1],
    same: true,
    typed: ['ada@example.com', '012345'],
  });
});
