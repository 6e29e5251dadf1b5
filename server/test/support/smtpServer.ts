import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {waitUntil} from './waitUntil';

/** Starts an SMTP server on loopback that keeps every mail. `setReplyCode(451)` makes it refuse. */
export async function startSmtpServer() {
  const mails = [];
  let replyCode = 250;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(
        replyCode === 250 ? null : Object.assign(new Error('Refused'), {responseCode: replyCode}),
      ),
    onData: async (stream, {envelope}, callback) => {
      const recipients = envelope.rcptTo.map(({address}) => address);
      mails.push({...(await simpleParser(stream)), recipients});
      callback();
    },
  });
  // A server process that a test kills resets its SMTP connections.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const listMails = email => mails.filter(mail => mail.recipients.includes(email));
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    listMails,
    waitForMail: (email, index = 0) => waitUntil(`mail to ${email}`, () => listMails(email)[index]),
    setReplyCode: code => {
      replyCode = code;
    },
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
