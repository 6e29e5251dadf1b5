import {createTransport} from 'nodemailer';
import {RecipientRejectedError, type Mailer} from '../src/mailer';

const SMTP_TIMEOUT_MS = 10_000;

function isRecipientRejected(error: unknown): boolean {
  const {command, responseCode = 0} = error as {command?: string; responseCode?: number};
  return command === 'RCPT TO' && responseCode >= 500;
}

/** A mail client decodes `=?charset?…?=` in a header, also when a user typed it. */
function escapeEncodedWords(text: string): string {
  return text.replaceAll('=?', '= ?');
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({to, subject, text}) {
      try {
        await transport.sendMail({
          from,
          to: {name: '', address: to},
          subject: escapeEncodedWords(subject),
          text,
        });
      } catch (error) {
        throw isRecipientRejected(error)
          ? new RecipientRejectedError('The SMTP server rejected the recipient', {cause: error})
          : error;
      }
    },
  };
}
