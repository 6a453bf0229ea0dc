import escapeHtml from 'escape-html';
import { createTransport } from 'nodemailer';
import { PORTS } from '../project.js';
import { HOST } from '../settings.js';

const LINK_PATTERN =
  /To (?<action>sign in as|reset the password for) (?<email>\S+), follow this link: (?<link>\S+)/;

/** The Auth emulator logs its links instead of mailing them. This sends each to the local mailbox. */
export async function relayAuthMail(logLine) {
  const { action, email, link } = logLine.match(LINK_PATTERN)?.groups ?? {};
  if (!link) return;
  const isSignIn = action === 'sign in as';
  const url = link.replace('NEW_PASSWORD_HERE', 'rovedesk-new');
  const label = isSignIn ? 'Sign in to Rovedesk' : 'Set your password to rovedesk-new';
  await createTransport({ host: HOST, port: PORTS.smtp }).sendMail({
    from: 'Firebase Auth emulator <auth@localhost>',
    to: email,
    subject: isSignIn ? 'Sign in to Rovedesk' : 'Reset your Rovedesk password',
    text: `${label}: ${url}`,
    html: `<a href="${escapeHtml(url)}">${label}</a>`,
  });
}
