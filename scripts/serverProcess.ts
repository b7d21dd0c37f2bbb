import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export interface RunningServer {
  url: string;
  /** Every line that it has printed. */
  lines: string[];
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the backend in a process of its own, and resolves once it listens. */
export function startServerProcess(
  env: Record<string, string>,
  onLine?: (line: string) => void,
): Promise<RunningServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', join(__dirname, '../cli/main.ts'), 'serve'], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines: string[] = [];
  const stop = async (signal?: NodeJS.Signals) => {
    child.kill(signal);
    await exited;
  };
  return new Promise((resolve, reject) => {
    void exited.then(() => reject(new Error('The backend did not start.')));
    createInterface({ input: child.stdout }).on('line', (line) => {
      lines.push(line);
      onLine?.(line);
      const url = /http:\/\/[\w.:[\]-]+/.exec(line)?.[0];
      if (url) resolve({ url, lines, stop });
    });
  });
}
