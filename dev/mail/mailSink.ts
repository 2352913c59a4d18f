/** An SMTP server that keeps its mail and serves it as JSON at GET /mails?to=&domain=. */
import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, type Ports } from '../scripts/ports';
import type { ReceivedMail } from './ReceivedMail';

const MAX_MAIL_COUNT = 500;

/** Returns the function that stops the sink. */
export async function startMailSink(ports: Ports): Promise<() => void> {
  let mails: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, acknowledge) {
      const { subject = '', text = '', html } = await simpleParser(stream);
      const to = envelope.rcptTo.map(recipient => recipient.address).join(', ');
      const mail = {
        id: randomUUID(),
        receivedAt: Date.now(),
        to,
        subject,
        text,
        html: html || '',
      };
      mails = [mail, ...mails].slice(0, MAX_MAIL_COUNT);
      acknowledge();
    },
  });
  const httpServer = createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const to = searchParams.get('to');
    const domain = searchParams.get('domain');
    const matchingMails = mails
      .filter(mail => to === null || mail.to === to)
      .filter(mail => domain === null || mail.to.endsWith(`@${domain}`));
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(matchingMails));
  });

  await Promise.all([
    once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening'),
    once(httpServer.listen(ports.mailApi, LOOPBACK_HOST), 'listening'),
  ]);
  // A client that disconnects during a transfer must not stop the process.
  smtpServer.on('error', () => undefined);
  return () => {
    smtpServer.close();
    httpServer.close().closeAllConnections();
  };
}
