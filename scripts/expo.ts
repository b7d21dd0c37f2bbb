import { spawn, type ChildProcess } from 'node:child_process';
import { cpSync } from 'node:fs';

/** Runs Expo's command line with no account, telemetry or call home, and with Skia's WebAssembly in place for the web. */
export function runExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  cpSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'public/canvaskit.wasm');
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env, ...process.env },
  });
}
