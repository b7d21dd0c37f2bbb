import { TextDecoder } from 'expo/src/winter/TextDecoder';

/** Import this in an entry for the Hermes VM. Phones use Expo's decoder, and the encoder of a later Hermes. */
Object.assign(globalThis, {
  TextDecoder,
  TextEncoder: class {
    encode = (text: string) =>
      Uint8Array.from(unescape(encodeURIComponent(text)), (letter) => letter.charCodeAt(0));
  },
});
