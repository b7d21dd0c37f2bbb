import { createTransport } from 'nodemailer';
import type { Services } from './services';
import { CODE_MINUTES } from './signIn';

const PRODUCT = 'Watch Accuracy Tracker';

/** For development, where there is no mail server. */
export async function printCode(address: string, code: string): Promise<void> {
  console.log(`Sign-in code for ${address}: ${code}`);
}

/** Mail providers mostly refuse any sender but the account that signs in to them. */
function defaultSender(smtpUrl: string) {
  const user = new URL(smtpUrl).username.replace('%40', '@');
  return { name: PRODUCT, address: user.includes('@') ? decodeURIComponent(user) : 'no-reply@localhost' };
}

export function mailCodes(smtpUrl: string, from: string | undefined): Services['sendCode'] {
  // Someone is waiting for the reply, and the library's own timeouts are minutes long.
  const timeouts = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 15_000 };
  const transport = createTransport({ url: smtpUrl, ...timeouts });
  const sender = from ?? defaultSender(smtpUrl);
  return async (address, code) => {
    await transport.sendMail({
      from: sender,
      to: { name: '', address },
      subject: `${code} is your ${PRODUCT} sign-in code`,
      text: [
        `Your sign-in code is ${code}.`,
        `It works once, for ${CODE_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this mail.',
      ].join('\n\n'),
    });
  };
}
