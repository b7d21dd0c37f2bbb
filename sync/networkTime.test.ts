import { once } from 'node:events';
import { createServer } from 'node:http';
import { fetchTimeFix, timeAt } from './networkTime';

const NOON = Date.parse('2026-03-01T12:00:00Z');
let server;

async function serve(answer) {
  server = createServer((_, reply) => answer(reply)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('keeps the sample with the shortest round trip', async () => {
  let monotonic = 0;
  const trips = [
    [900, 20],
    [10, 300],
    [12, 8],
    [5, 500],
    [200, 200],
  ];
  const url = await serve((reply) => {
    const [there, back] = trips.shift();
    reply.end(JSON.stringify({ now: new Date(NOON + monotonic + there) }));
    monotonic += there + back;
  });
  const fix = await fetchTimeFix(url, () => monotonic);
  expect(fix.uncertaintyMs).toBe(10);
  expect(timeAt(fix, 60_000)).toBe(NOON + 60_002);
});

test.each([
  ['a captive portal', (reply) => reply.end('<html>Sign in to Wi-Fi</html>')],
  ['a server error', (reply) => reply.writeHead(500).end()],
  ['a server that never answers', () => undefined],
])('%s gives no time', async (_, answer) => {
  expect(await fetchTimeFix(await serve(answer), () => 0)).toBeNull();
});
