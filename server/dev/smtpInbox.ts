import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code in `text`, if it has one. */
  code: string | undefined;
}

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;

/** Starts a local SMTP server on a free port. A message is stored before it is acknowledged. */
export async function startSmtpInbox(onMessage?: (message: InboxMessage) => void) {
  const messages: InboxMessage[] = [];
  let isDown = false;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(isDown ? new Error(`Cannot accept mail for <${address}>`) : undefined);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo.map(recipient => recipient.address).join(', ');
        const message = { to, subject, text, html: html || '', code: /\b\d{6}\b/.exec(text)?.[0] };
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.server.address() as AddressInfo;

  return {
    /** The value for SMTP_URL. */
    url: `smtp://${HOST}:${port}`,
    /** Oldest first. */
    messages,

    getLatestCode(email: string): string {
      const code = messages.findLast(message => message.to === email)?.code;
      if (code === undefined) {
        throw new Error(`The inbox has no sign-in code for ${email}`);
      }
      return code;
    },

    setOutage(hasOutage: boolean) {
      isDown = hasOutage;
    },

    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
