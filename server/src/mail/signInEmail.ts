import { CODE_LIFETIME_MINUTES } from '../domain/accounts/signInLimits.js';
import type { MailMessage } from './mailer.js';

const INSTRUCTION =
  'Enter this code in Draftside to sync your teams, watchlist and alert settings.';
const VALIDITY = `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`;
const FOOTER = 'Didn’t ask for a code? You can ignore this email: nobody can sign in without it.';

function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Draftside sign-in code</title>
  </head>
  <body style="margin:0;padding:24px;background:#f3f5f4;color:#111814;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <div style="max-width:420px;margin:0 auto;padding:32px;border-radius:16px;background:#ffffff">
      <h1 style="margin:0 0 16px;font-size:22px">Sign in to Draftside</h1>
      <p style="margin:0">${INSTRUCTION}</p>
      <p style="margin:24px 0;padding:16px;border-radius:12px;background:#111814;color:#ffffff;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0 0 24px">${VALIDITY}</p>
      <p style="margin:0;color:#55605a;font-size:14px">${FOOTER}</p>
    </div>
  </body>
</html>`;
}

export function buildSignInEmail(to: string, code: string): MailMessage {
  return {
    to,
    subject: `${code} is your Draftside sign-in code`,
    text: [INSTRUCTION, code, VALIDITY, FOOTER].join('\n\n'),
    html: renderHtml(code),
  };
}
