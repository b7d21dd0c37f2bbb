import { parseServerAddress } from './serverAddress';
import { findCode, parseEmail } from './signInEntry';

test.each([
  ['watches.example.com', 'https://watches.example.com'],
  [' HTTPS://Watches.Example.com:443/ \n', 'https://watches.example.com'],
  ['\u200ehttps://example.com:8443/watches//?from=mail#top', 'https://example.com:8443/watches'],
  ['example.com:8443', 'https://example.com:8443'],
  ['localhost:8787', 'http://localhost:8787'],
  ['http://127.0.0.1:8787/', 'http://127.0.0.1:8787'],
  ['https://localhost', 'https://localhost'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
  ['192.168.1.5', 'https://192.168.1.5'],
])('the server address %j is %s', (text, url) => {
  expect(parseServerAddress(text, { development: false })).toEqual({ url });
});

test.each([
  ['http://example.com', 'notHttps'],
  ['http://localhost.example.com', 'notHttps'],
  ['http://127.0.0.1.example.com', 'notHttps'],
  ['http://192.168.1.5:8787', 'notHttps'],
  ['', 'notAnAddress'],
  ['my server', 'notAnAddress'],
  ['ftp://example.com', 'notAnAddress'],
  ['ada@example.com', 'notAnAddress'],
  ['http://localhost@example.com', 'notAnAddress'],
])('the server address %j is refused as %s', (text, problem) => {
  expect(parseServerAddress(text, { development: false })).toEqual({ problem });
});

test('a development build may use plain HTTP on the local network, and only there', () => {
  expect(parseServerAddress('192.168.1.5:8787', { development: true })).toEqual({
    url: 'http://192.168.1.5:8787',
  });
  expect(parseServerAddress('http://172.32.0.1', { development: true })).toEqual({ problem: 'notHttps' });
});

test.each([
  '012345',
  ' 012 345\n',
  '012-345',
  '٠١٢٣٤٥',
  '０１２３４５',
  'Your code is 012345. It is valid for 10 minutes.',
])('%j holds the code', (text) => expect(findCode(text)).toBe('012345'));

test.each(['', '12345', '1234567'])('%j holds no code', (text) => expect(findCode(text)).toBeNull());

test('an email address ignores case, outer spaces and direction marks', () => {
  expect(parseEmail('\u200f Ada@Example.COM ')).toBe('ada@example.com');
  expect(parseEmail('ada@example')).toBeNull();
});
