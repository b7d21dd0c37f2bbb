import { buildSync } from 'esbuild';
import { join } from 'node:path';
import { startServerProcess } from './serverProcess';

const ROOT = join(__dirname, '..');

/** Bundles `serve` into one file in `dir`, which starts several times faster than its sources do. */
export function bundleServer(dir: string): string {
  const outfile = join(dir, 'serve.js');
  buildSync({
    stdin: { contents: "require('./cli/serve').serveCommand.parseAsync()", resolveDir: ROOT },
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
    outfile,
  });
  return outfile;
}

/** Starts the bundled backend on a free loopback port, for a test or a benchmark. */
export async function spawnServer(bundle: string, env: Record<string, string>) {
  const server = await startServerProcess(
    { NODE_ENV: 'test', NODE_PATH: join(ROOT, 'node_modules'), PORT: '0', ...env },
    { args: [bundle] },
  );
  return {
    ...server,
    /** Signs in with the code that the server prints, once for each address, and gives the token. */
    async signIn(email: string): Promise<string> {
      const post = (path: string, body: object) =>
        fetch(server.url + path, { method: 'POST', body: JSON.stringify(body) });
      const started = await post('/auth/start', { email });
      if (!started.ok) throw new Error(await started.text());
      const code = await server.codeFor(email);
      const { token } = (await (await post('/auth/verify', { email, code })).json()) as { token: string };
      return token;
    },
  };
}
export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
