import { westernDigits } from '../records/numberEntry';

export type AddressEntry = { url: string } | { problem: 'notAnAddress' | 'notHttps' };

const THIS_DEVICE = /^(localhost|.+\.localhost|127(\.\d+){3}|\[::1\])$/;
const LOCAL_NETWORK = /^(.+\.local|(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

function toUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/**
 * Reads a server's address as people type or paste it. Plain HTTP would show the token to the network, so it is
 * only for a server on this device or, in a development build, on the local network.
 */
export function parseServerAddress(typed: string, { development }: { development: boolean }): AddressEntry {
  const text = westernDigits(typed).trim();
  const hasScheme = text.includes('://');
  const url = /\s/.test(text) ? null : toUrl(hasScheme ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password)
    return { problem: 'notAnAddress' };

  const mayBePlain = THIS_DEVICE.test(url.hostname) || (development && LOCAL_NETWORK.test(url.hostname));
  if (mayBePlain && !hasScheme) return parseServerAddress(`http://${text}`, { development });
  if (url.protocol === 'http:' && !mayBePlain) return { problem: 'notHttps' };
  return { url: url.origin + url.pathname.replace(/\/+$/, '') };
}
