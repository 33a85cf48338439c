import { LIMITS } from '@zestover/core';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../parts/mailer';

/** The library's own run to minutes, far past the app's patience. */
const TIMEOUTS_MS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 10_000 };

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS_MS });
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Zestover code`,
        text: [
          `Enter ${code} in Zestover to sign in. The code works once, for ${LIMITS.codeMinutes} minutes.`,
          'If you did not ask for it, you can ignore this e-mail.',
        ].join('\n\n'),
      });
    },
  };
}
