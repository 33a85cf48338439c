import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_KEPT = 200;

export interface CodeMail {
  to: string;
  code: string;
}

/** A real SMTP server on loopback, which keeps the sign-in codes that it is sent, newest first. */
export async function startMailInbox(onMail?: (mail: CodeMail) => void) {
  const mail: CodeMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '' }) => {
        const received = { to: envelope.rcptTo[0]?.address ?? '', code: /\d{6}/.exec(subject)?.[0] ?? '' };
        mail.unshift(received);
        mail.splice(MAIL_KEPT);
        onMail?.(received);
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mail,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
