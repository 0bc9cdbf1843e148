import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { ApplicationError } from '../domain/errors.js';

/** Shorter than the app's 10 s request timeout, so that the user sees why the code did not come. */
const SMTP_TIMEOUT_MS = 8_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects with mailUnavailable. */
  sendMail(message: MailMessage): Promise<void>;
}

/** The fields of an SMTP error that are safe to log. Its message can quote the recipient. */
const smtpFailureSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ from, ...message });
      } catch (error) {
        throw new ApplicationError('mailUnavailable', 'The SMTP server did not accept the email', {
          cause: smtpFailureSchema.parse(error),
        });
      }
    },
  };
}
