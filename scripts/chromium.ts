import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser in CHROMIUM_PATH or on PATH. Undefined leaves the choice to Playwright's own download. */
export function findChromium(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync)
  );
}

export function chromiumOptions(args: string[] = []): LaunchOptions {
  // Skia needs WebGL, which a machine with no graphics card draws in software.
  return { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader', '--disable-quic', ...args] };
}
