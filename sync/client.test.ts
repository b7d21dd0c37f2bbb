import { deleteWatch } from '../db/watches';
import { addWatch, collectionOf, versionsOf, watchNamesOf } from '../testing/backup';
import { EMAIL, jpeg, SERVER, syncAll, worldForEachTest } from '../testing/syncWorld';

const OTHER = 'bob@example.com';

let world;
worldForEachTest((made) => (world = made));

const recordsOf = async (email) => (await world.call('GET', '/sync', undefined, email)).records;
const tokenOf = async (device) => JSON.parse(await device.secrets.read()).token;

test('with no account nothing is sent, and local records join the first account', async () => {
  const { a } = await world.pair();
  const phone = await world.addDevice({ signedIn: false });
  await addWatch(phone, 'Local', { pictures: [jpeg('dial')] });
  await phone.sync();
  expect([phone.calls, (await phone.status()).state]).toEqual([[], 'off']);
  expect(await phone.signIn()).toEqual({ ok: true, signedIn: true });
  await syncAll(phone, a);
  expect(await watchNamesOf(a)).toEqual(['Diver', 'Local']);
  expect(await collectionOf(phone)).toEqual(await collectionOf(a));
});

test('a wrong code is told apart from a lapsed sign-in, and changes nothing', async () => {
  const { a } = await world.pair();
  const outcome = await a.client.signIn(
    { server: SERVER, email: OTHER, code: '000000' },
    async () => 'clear',
  );
  expect(outcome).toMatchObject({ ok: false, problem: 'invalidCode' });
  expect(await a.status()).toMatchObject({ state: 'ok', account: { email: EMAIL } });
});

test('signing out revokes the token, and keeps unsent changes for the next sign-in', async () => {
  const { a, b, id } = await world.pair();
  await a.rename(id, 'Unsent');
  const revoked = new Promise((resolve) =>
    a.on('POST /auth/signout', (deliver) => deliver().finally(resolve)),
  );
  const headers = { authorization: `Bearer ${await tokenOf(a)}` };
  await a.client.signOut();
  await revoked;
  expect((await world.server.app.inject({ url: '/sync', headers })).statusCode).toBe(401);
  expect(await a.secrets.read()).toBeNull();
  expect(await a.status()).toMatchObject({ state: 'off', pendingRecords: 1 });
  await a.signIn();
  await syncAll(a, b);
  expect(await watchNamesOf(b)).toEqual(['Unsent']);
});

describe.each([
  ['another address', { email: OTHER }],
  ['the same address on another server', { email: OTHER, server: 'https://other.test' }],
])('signing in with %s', (name, account) => {
  const first = name.includes('same') ? OTHER : EMAIL;
  let a;
  beforeEach(async () => {
    a = await world.addDevice({ signedIn: false });
    await a.signIn({ email: first });
    await addWatch(a, 'Private', { pictures: [jpeg('dial')] });
    await a.sync();
    await a.client.signOut();
    world.server.reset();
  });

  test('moves nothing unless the owner chooses', async () => {
    expect(await a.signIn({ ...account, handover: null })).toEqual({ ok: true, signedIn: false });
    await a.sync();
    expect(await recordsOf(OTHER)).toEqual([]);
    expect(await watchNamesOf(a)).toEqual(['Private']);
  });

  test('can clear the device, which sends nothing anywhere', async () => {
    await a.signIn({ ...account, handover: 'clear' });
    a.calls.length = 0;
    await syncAll(a);
    expect([await versionsOf(a), a.pushes()]).toEqual([[], []]);
  });

  test('can copy the records and pictures over', async () => {
    await a.signIn({ ...account, handover: 'carryOver' });
    const b = await world.addDevice({ signedIn: false });
    await b.signIn(account);
    await syncAll(a, b);
    expect(await watchNamesOf(b)).toEqual(['Private']);
    expect(await collectionOf(b)).toEqual(await collectionOf(a));
  });
});

test('deletions made in one account delete nothing in another', async () => {
  const { a, b, id } = await world.pair();
  await b.signIn({ email: OTHER, handover: 'carryOver' });
  await b.sync();
  await a.write((tx) => deleteWatch(tx, id));
  await a.signIn({ email: OTHER, handover: 'carryOver' });
  await syncAll(a, b);
  expect(await watchNamesOf(a)).toEqual(['Diver']);
});

test('a page that was on its way during a change of account does not reach the new one', async () => {
  const { a, b } = await world.pair();
  await addWatch(b, 'On its way');
  await b.sync();
  let switched;
  a.on('GET /sync', async (deliver) => {
    a.intercept = null;
    const page = await deliver();
    const asked = new Promise((resolve) => {
      const code = () => world.server.codeFor(OTHER);
      switched = a.client
        .mailCode(SERVER, OTHER)
        .then(() =>
          a.client.signIn(
            { server: SERVER, email: OTHER, code: code() },
            async () => (setImmediate(resolve), 'clear'),
          ),
        );
    });
    return asked.then(() => page);
  });
  await a.sync();
  await switched;
  await syncAll(a);
  expect([await versionsOf(a), await recordsOf(OTHER)]).toEqual([[], []]);
});

test('a token goes only to the server that gave it', async () => {
  const { a } = await world.pair();
  const token = await tokenOf(a);
  await a.client.checkServer('https://other.test');
  await a.signIn({ server: 'https://other.test', handover: 'carryOver' });
  await a.sync();
  const carrying = a.calls.filter(({ headers }) => JSON.stringify(headers).includes(token));
  expect(new Set(carrying.map(({ origin }) => origin))).toEqual(new Set([SERVER]));
});

test('a 401 asks for sign-in, wipes nothing and stops the calls', async () => {
  const { a, b, id } = await world.pair();
  await a.rename(id, 'Unsent');
  await world.server.app.inject({
    method: 'POST',
    url: '/auth/signout',
    headers: { authorization: `Bearer ${await tokenOf(a)}` },
  });
  await a.sync();
  expect(await a.status()).toMatchObject({ state: 'signInNeeded', pendingRecords: 1 });
  a.calls.length = 0;
  await a.sync();
  expect(a.calls).toEqual([]);
  await a.signIn();
  await syncAll(a, b);
  expect(await watchNamesOf(b)).toEqual(['Unsent']);
});

test('a token left from an earlier install is discarded unused', async () => {
  const { a } = await world.pair();
  const reinstalled = await world.addDevice({ signedIn: false, secrets: a.secrets });
  await reinstalled.sync();
  expect([await a.secrets.read(), reinstalled.calls]).toEqual([null, []]);
});

test.each([null, 'not JSON'])('a database whose token is %j asks for sign-in', async (secret) => {
  const { a } = await world.pair();
  await a.secrets.write(secret);
  expect((await (await a.launch()).status()).state).toBe('signInNeeded');
});

test('deleting the account erases the server’s copy and leaves every device’s', async () => {
  const { a, b } = await world.pair();
  a.online = false;
  expect(await a.client.deleteAccount()).toMatchObject({ problem: 'unreachable' });
  expect((await a.status()).state).toBe('ok');
  a.online = true;
  expect(await a.client.deleteAccount()).toEqual({ ok: true });
  await b.sync();
  expect([(await a.status()).state, (await b.status()).state]).toEqual(['off', 'signInNeeded']);
  expect(await recordsOf(EMAIL)).toEqual([]);
  for (const device of [a, b]) expect(await watchNamesOf(device)).toEqual(['Diver']);
});
