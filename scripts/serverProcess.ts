import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

interface Options {
  /** Node's arguments. The default runs the sources. */
  args?: string[];
  onLine?(line: string): void;
}

const FROM_SOURCES = ['--import', 'tsx', join(__dirname, '../cli/main.ts'), 'serve'];

/**
 * Starts the backend in a process of its own, with no settings but `env`. If it ends before it listens,
 * this rejects with its exit code and all that it printed.
 */
export async function startServerProcess(
  env: Partial<NodeJS.ProcessEnv>,
  { args = FROM_SOURCES, onLine }: Options = {},
) {
  const child = spawn(process.execPath, args, { env: env as NodeJS.ProcessEnv });
  const lines: string[] = [];
  const progress = new EventEmitter().setMaxListeners(0);
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      lines.push(line);
      onLine?.(line);
      progress.emit('change');
    });
  }
  let ended = false;
  const closed = once(child, 'close').then(() => {
    ended = true;
    progress.emit('change');
  });

  /** The rest of the first of `lines` that starts with `prefix`, once it is printed. */
  async function printed(prefix: string): Promise<string> {
    for (;;) {
      const line = lines.find((candidate) => candidate.startsWith(prefix));
      if (line) return line.slice(prefix.length);
      if (ended) throw new Error(`Exit ${child.exitCode}: ${lines.join('\n')}`);
      await once(progress, 'change');
    }
  }

  return {
    url: await printed('Listening on '),
    lines,
    /** The code in the first sign-in mail to an address, which a server with no mail service prints. */
    codeFor: (email: string) => printed(`Sign-in code for ${email}: `),
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
