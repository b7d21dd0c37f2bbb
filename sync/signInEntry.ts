import { westernDigits } from '../records/numberEntry';
import { emailSchema } from './protocol';

/** The address as the server knows it, or null if the text is none. */
export const parseEmail = (text: string): string | null =>
  emailSchema.safeParse(westernDigits(text)).data ?? null;

/** Finds the six digits in what was typed or pasted, such as "123 456" or the mail's whole sentence. */
export function findCode(text: string): string | null {
  const plain = westernDigits(text.normalize('NFKC'));
  return /(?:^|\D)(\d{6})(?!\d)/.exec(plain)?.[1] ?? /^\d{6}$/.exec(plain.replace(/[\s-]/g, ''))?.[0] ?? null;
}
