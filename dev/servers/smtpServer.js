import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../settings.js';

/**
 * Starts a real SMTP server that keeps each mail in `mails`, parsed, with its `raw` text and envelope
 * `recipients`. To inject a fault, set `hooks.onRecipient(address)` or `hooks.onMail(mail)` to a function
 * that hangs, or that throws an error with a `responseCode`.
 */
export async function startSmtpServer(port = 0) {
  const mails = [];
  const hooks = {};

  async function acceptRecipient({ address }) {
    await hooks.onRecipient?.(address);
  }

  async function acceptMail(stream, { envelope }) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    const raw = await buffer(stream);
    const mail = {
      ...(await PostalMime.parse(raw, { attachmentEncoding: 'base64' })),
      raw: raw.toString(),
      recipients,
    };
    await hooks.onMail?.(mail);
    mails.push(mail);
  }

  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, session, done) => done(null, { user: username }),
    onRcptTo: (recipient, session, done) => acceptRecipient(recipient).then(done, done),
    onData: (stream, session, done) => acceptMail(stream, session).then(done, done),
  });
  server.on('error', (error) => console.warn(`SMTP server: ${error.message}`));
  const socketServer = server.listen(port, HOST);
  await once(socketServer, 'listening');

  return {
    port: socketServer.address().port,
    mails,
    hooks,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
