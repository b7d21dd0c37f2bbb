import { runExpo } from './expo';
import { startServerProcess } from './serverProcess';

/** The backend and the app's development server together. Arguments go on to `expo start`. */
async function start(): Promise<void> {
  const server = await startServerProcess(process.env, {
    onLine: (line) => console.log(`[backend] ${line}`),
  }).catch(() => Promise.reject(new Error('The backend did not start.')));
  const port = process.env.APP_PORT ?? '8081';
  console.log(`\nOpen the app at http://localhost:${port}\n`);
  const expo = runExpo(['start', '--port', port, ...process.argv.slice(2)], {
    EXPO_PUBLIC_SERVER_URL: server.url,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (code) => void server.stop().then(() => process.exit(code ?? 0)));
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
