import { Readable } from 'node:stream';

const IMPLICIT_TLS_PORT = 465;
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];

/** `getSmtpSettings()` returns `{ host, port, auth, timeoutMs }`; it is called late because `auth` is a secret. */
export function createMailer(getSmtpSettings) {
  /** Sends a nodemailer message. `beforeBody` completes after DATA is accepted and before any content. */
  async function send(message, beforeBody) {
    const { host, port, auth, timeoutMs } = getSmtpSettings();
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      host,
      port,
      auth,
      secure: port === IMPLICIT_TLS_PORT,
      requireTLS: !LOOPBACK_HOSTS.includes(host),
      disableFileAccess: true,
      disableUrlAccess: true,
      connectionTimeout: timeoutMs / 3,
      greetingTimeout: timeoutMs / 3,
      socketTimeout: timeoutMs,
    });

    async function* readContent(content) {
      await beforeBody();
      yield* content;
    }
    transport.use('stream', (mail, done) => {
      mail.message.processFunc((content) => Readable.from(readContent(content), { objectMode: false }));
      done();
    });

    return transport.sendMail(message);
  }

  return { send };
}
