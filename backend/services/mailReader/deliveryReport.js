import { truncateText } from '../../domain/messages.js';
import { getHeader, parseMessageIds } from './headers.js';

const MAX_SCANNED_LENGTH = 100_000;
const MAX_REASON_LENGTH = 300;
const STATUS_MIME = /^message\/(?:global-)?delivery-status$/;
const ORIGINAL_MIME = /^(?:message\/(?:rfc822|global)|text\/rfc822)(?:-headers)?$/;
const DAEMON_SENDER = /mailer[-_ ]?daemon|mail delivery (?:sub)?system/i;
const SYSTEM_SENDER = /post_?master|^<>$|microsoftexchange[0-9a-f]{8}/i;
const FAILURE_SUBJECT =
  /undeliver|non-?deliver|not (?:be )?delivered|delivery (?:status|fail|has failed|error|problem|report|notification)|returned mail|fail(?:ure|ed) (?:notice|delivery)|mail (?:system error|fail)|unzustellbar|non remis|no se puede entregar|non recapitabile|onbestelbaar/i;
const DELAY_NOTICE =
  /\(delay\)|delayed mail|delivery (?:is |has been )?delayed|warning message only|only a (?:temporary failure )?warning|warning only|still (?:being retried|undelivered)|will (?:retry|keep trying|continue to try)/i;
const ORIGINAL_START = /^(?:Received|Return-Path|Message-ID|DKIM-Signature):/im;
const ADDRESS = /[\w.+=%'-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,8}/g;
const SMTP_STATUS = /\b[45]\d\d[ -][#\w<]|(?<![\d.])[45]\.\d\.\d{1,3}(?!\.?\d)/;

function readPart(message, mimePattern) {
  const part = message.attachments.find(({ mimeType }) => mimePattern.test(mimeType));
  return part ? Buffer.from(part.content).toString('utf8', 0, MAX_SCANNED_LENGTH) : '';
}

function getField(text, fieldName) {
  const match = new RegExp(`^${fieldName} ?:(.*(?:\\r?\\n[ \\t].*)*)`, 'im').exec(text);
  return match ? match[1].replace(/\s+/g, ' ').trim() : '';
}

function findAddresses(text) {
  return [...new Set(text.toLowerCase().match(ADDRESS))];
}

/** Parses the per-recipient field groups of RFC 3464. */
function parseRecipientStatuses(statusText) {
  return statusText
    .split(/\r?\n\r?\n/)
    .map((group) => ({
      action: getField(group, 'Action').toLowerCase(),
      address: findAddresses(
        `${getField(group, 'Original-Recipient')} ${getField(group, 'Final-Recipient')}`,
      )[0],
      diagnostic: getField(group, 'Diagnostic-Code').replace(/^[\w-]+ ?; ?/, ''),
      code: getField(group, 'Status'),
    }))
    .filter(({ action }) => action);
}

/** A bounce that a person forwards is a request for help, so the sender or MIME type must be a server's. */
export function isDeliveryReport(message, { subject }) {
  const sender = getHeader(message, 'from');
  const isSystemSender = SYSTEM_SENDER.test(sender) || getHeader(message, 'return-path') === '<>';
  return (
    /^multipart\/report\b.*delivery-status/is.test(getHeader(message, 'content-type')) ||
    Boolean(getHeader(message, 'x-failed-recipients')) ||
    DAEMON_SENDER.test(sender) ||
    (isSystemSender && (FAILURE_SUBJECT.test(subject) || Boolean(readPart(message, STATUS_MIME))))
  );
}

/**
 * Returns the details of a delivery report, or null when it reports only success.
 * `isPermanent` is true when the server has stopped retrying, and false for a delay warning.
 */
export function readBounce(message, headers, bodyText) {
  const text = (message.text ?? bodyText).slice(0, MAX_SCANNED_LENGTH);
  const [notice] = text.split(ORIGINAL_START, 1);
  const statuses = parseRecipientStatuses(readPart(message, STATUS_MIME) || notice);
  const undelivered = statuses.filter(({ action }) => !/^(?:deliver|relayed|expanded)/.test(action));
  if (statuses.length > 0 && undelivered.length === 0) return null;

  const failures = undelivered.filter(({ action }) => !action.startsWith('delayed'));
  const reported = failures.length > 0 ? failures : undelivered;
  const originalText = readPart(message, ORIGINAL_MIME) || text;
  const originalMessageIds = parseMessageIds(getField(originalText, 'Message-ID'));
  // Earlier References name messages that were delivered.
  const parentIds = headers.inReplyTo.length > 0 ? headers.inReplyTo : headers.references.slice(-1);
  const ownAddresses = new Set([headers.from, ...headers.to].map((mailbox) => mailbox?.address));
  const recipientSources = [
    reported.map(({ address }) => address).filter(Boolean),
    findAddresses(getHeader(message, 'x-failed-recipients')),
    findAddresses(notice).filter((address) => !ownAddresses.has(address) && !SYSTEM_SENDER.test(address)),
  ];
  const reason =
    reported[0]?.diagnostic ||
    notice.split('\n').find((line) => SMTP_STATUS.test(line)) ||
    reported[0]?.code ||
    headers.subject;

  return {
    originalMessageIds: originalMessageIds.length > 0 ? originalMessageIds : parentIds,
    originalReferences: parseMessageIds(getField(originalText, 'References')),
    recipients: recipientSources.find((addresses) => addresses.length > 0) ?? [],
    reason: truncateText(reason.trim(), MAX_REASON_LENGTH),
    isPermanent:
      statuses.length > 0 ? failures.length > 0 : !DELAY_NOTICE.test(`${headers.subject}\n${notice}`),
  };
}
