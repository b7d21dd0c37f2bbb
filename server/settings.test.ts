import { DEFAULT_LIMITS } from './limits';
import { readSettings } from './settings';

const read = (env) => readSettings(env, '/no/built/web/app');

test('with nothing set, or set to nothing, the server stays on loopback and trusts no proxy', () => {
  const defaults = { port: 8787, host: '127.0.0.1', dataDir: './data', limits: DEFAULT_LIMITS };
  expect(read({})).toEqual(defaults);
  expect(read({ PORT: '', HOST: ' ', DATABASE_URL: '', SMTP_URL: '', TRUST_PROXY: '' })).toEqual(defaults);
});

test('settings are read', () => {
  expect(
    read({
      PORT: '0',
      NODE_ENV: 'production',
      SMTP_URL: 'smtp://127.0.0.1:2525',
      TRUST_PROXY: 'loopback, 10.0.0.0/8,::1',
      LIMIT_CODES_PER_IP: '5000',
    }),
  ).toMatchObject({
    port: 0,
    smtpUrl: 'smtp://127.0.0.1:2525',
    trustProxy: ['loopback', '10.0.0.0/8', '::1'],
    limits: { ...DEFAULT_LIMITS, codesPerIp: 5000 },
  });
});

test.each([
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://user:secret@127.0.0.1/watches'],
  ['SMTP_URL', 'user:secret@127.0.0.1:587'],
  ['SMTP_URL', 'smtp://user:secret/with/slashes@127.0.0.1'],
  ['MAIL_FROM', 'Watch Club'],
  ['WEB_DIR', '/no/such/folder'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['LIMIT_ACCOUNT_PHOTO_BYTES', '20GB'],
  ['LIMIT_REQUESTS_PER_ACCOUNT', '0'],
])('%s=%s is refused in one line that names it and holds no password', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*secret).*\\.$`));
});
