import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expectNear } from '../testing/timegrapher';
import { writeWatchWav } from '../testing/watchWav';

const folder = mkdtempSync(join(tmpdir(), 'analyze-'));
const watch = writeWatchWav(join(folder, 'watch.wav'), { seconds: 21, rateSecPerDay: 10, beatErrorMs: 0.4 });
const empty = writeWatchWav(join(folder, 'empty.wav'), { seconds: 3, source: 'hiss' });
afterAll(() => rmSync(folder, { recursive: true }));

const analyze = (...args: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, 'main.ts'), 'analyze', ...args], {
    encoding: 'utf8',
  });

test('prints a line of JSON for each file in order, also for those that fail', () => {
  const huge = join(folder, 'huge.wav');
  writeFileSync(huge, '');
  truncateSync(huge, 257e6);
  const { stdout, status } = analyze('--json', join(folder, 'missing.wav'), watch, __filename, huge, empty);
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toMatchObject([
    { quality: 'none', error: 'no such file' },
    { quality: 'good', beatRateBph: 28800, unreliable: false, error: null },
    { quality: 'none', error: 'not a WAV file' },
    { quality: 'none', error: 'larger than the limit of 256 MB' },
    { quality: 'none', rateSecPerDay: null, error: null },
  ]);
  expectNear(lines[1].rateSecPerDay, 10, 0.2);
  expectNear(lines[1].beatErrorMs, 0.4, 0.05);
  expect(status).toBe(1);
});

test('is readable by default, and succeeds where it hears no watch', () => {
  const { stdout, status } = analyze('--bph', '21600', '--lift', '52,0', watch, empty);
  expect(stdout).toMatch(
    /Rate +\+(9\.9|10\.[01]) ± 0\.\d s\/day\n +Beat error +0\.4 ms\n +Amplitude +2(69|70|71)°/,
  );
  expect(stdout).toContain('28800 bph, not the 21600 stated');
  expect(stdout).toContain('No watch heard.');
  expect(status).toBe(0);
});

test('refuses a beat rate outside the range', () => {
  expect(analyze('--bph', '100', watch)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('3600 to 72000'),
  });
});
