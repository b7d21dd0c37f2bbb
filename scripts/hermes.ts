import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const VM_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** What React Native supplies and the bare VM does not. */
const PRELUDE = 'var global = globalThis, console = { log: print, warn: print, error: print };\n';

function vmPath(): string {
  const vm = VM_BY_PLATFORM[process.platform];
  if (!vm || (process.platform === 'linux' && process.arch !== 'x64'))
    throw new Error(`hermes-engine-cli has no VM for ${process.platform} on ${process.arch}.`);
  return join(dirname(require.resolve('hermes-engine-cli/package.json')), vm);
}

/** esbuild lowers the newer syntax. Babel lowers classes and block scopes, which esbuild cannot and this VM lacks. */
function compile(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    bundle: true,
    write: false,
    format: 'iife',
    target: 'es2016',
    supported: { bigint: true },
    mainFields: ['react-native', 'browser', 'module', 'main'],
    conditions: ['react-native'],
    define: { 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
  const lowered = transformSync(outputFiles.map((file) => file.text).join(''), {
    babelrc: false,
    configFile: false,
    compact: false,
    sourceType: 'script',
    plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'].map((name) =>
      require.resolve(name),
    ),
  });
  return PRELUDE + lowered?.code;
}

/**
 * Bundles a TypeScript entry, runs it in the Hermes VM and returns what it wrote with `console.log`.
 * An uncaught exception is thrown here. A rejected promise is not, so an async entry must print its outcome.
 */
export function runInHermes(entry: string): string {
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    const script = join(folder, 'bundle.js');
    writeFileSync(script, compile(entry));
    return execFileSync(vmPath(), ['-O', '-w', script], { encoding: 'utf8', maxBuffer: 2 ** 28 });
  } finally {
    rmSync(folder, { recursive: true });
  }
}
