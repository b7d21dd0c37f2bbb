import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'import-check-'));
const path = join(folder, 'my watches.csv');
afterAll(() => rmSync(folder, { recursive: true }));

const run = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, 'main.ts'), 'import-check', ...args], {
    encoding: 'utf8',
  });

test('prints the preview as JSON, and takes answers as options', () => {
  writeFileSync(path, 'Brand;Serial;Purchased;Strap\nSeiko;007;01/02/2024;\nTudor;007;;\nIWC;;soon;\n');
  expect(run(path).stderr).toMatch(/not imported: Strap[^]*--build-names[^]*--date-order/);

  const { status, stdout } = run(path, '--build-names', '--date-order', 'dayFirst');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    watches: [
      expect.objectContaining({ name: 'Seiko', serial: '007', purchaseDate: '2024-02-01' }),
      expect.objectContaining({ name: 'Tudor' }),
    ],
    errors: [
      {
        line: 4,
        column: 'purchaseDate',
        value: 'soon',
        cause: 'notADate',
        message: 'Purchase date “soon”: Enter a valid date.',
      },
    ],
    warnings: [expect.objectContaining({ line: 3, message: 'Serial number “007” is also on line 2.' })],
  });
});

test('a refused or missing file fails with its cause', () => {
  writeFileSync(path, Buffer.from('name\nGlashütte\n', 'latin1'));
  const { status, stdout } = run(path);
  expect(status).toBe(1);
  expect(JSON.parse(stdout).errors).toEqual([
    { cause: 'notUtf8', message: expect.stringContaining('CSV UTF-8') },
  ]);
  expect(run(join(folder, 'none.csv'))).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Can't read .*ENOENT/),
  });
});
