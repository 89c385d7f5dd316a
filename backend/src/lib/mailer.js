import { createTransport } from 'nodemailer';

/** Delivers `{ subject, text, html }` by SMTP to the server named in the settings. */
export function createMailer({ settings }) {
  const transport = createTransport(settings.smtpUrl, { from: settings.mailFrom });
  return {
    sendMessage: (address, message) => transport.sendMail({ ...message, to: { address } }),
    close: () => transport.close(),
  };
}
