// A local SMTP server that keeps what it receives, and a page that shows it.
import { once } from 'node:events';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './listenOnLoopback.js';

const PAGE_REFRESH_SECONDS = '3';

function formatMessages(messages) {
  const entries = messages.map(
    ({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`,
  );
  return entries.reverse().join(`\n${'─'.repeat(72)}\n`) || 'No mail yet.';
}

export async function startInbox() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream).then(({ subject, text, html }) => {
        messages.push({ to: envelope.rcptTo[0].address, subject, text, html });
        acknowledge();
      }, acknowledge);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Inbox connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const page = await listenOnLoopback(
    express().get('/', (request, response) => {
      response.set('Refresh', PAGE_REFRESH_SECONDS).type('text').send(formatMessages(messages));
    }),
  );
  const findLatestMessage = (address) => messages.findLast(({ to }) => to === address);

  return {
    url: page.url,
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    findLatestMessage,
    findLatestCode: (address) => findLatestMessage(address)?.text.match(/^\d+$/m)[0],
    close: () => Promise.all([page.close(), new Promise((resolve) => smtpServer.close(resolve))]),
  };
}
