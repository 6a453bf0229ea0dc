import { isDeliveryReport, readBounce } from './deliveryReport.js';
import { getHeader } from './headers.js';

const RESPONDER_HEADER_KEYS = ['x-autoreply', 'x-autorespond', 'x-autoresponder', 'x-autoreply-from'];
const PRECEDENCE_HEADER_KEYS = ['precedence', 'x-precedence'];
const RESPONDER_SUBJECT =
  /^(?:\[[^\]]{0,40}\] ?)?(?:auto(?:matic|mated)?[ -]?(?:reply|response)|out of office auto ?reply|automatische antwort|abwesenheitsnotiz|réponse automatique|respuesta automática|resposta automática|risposta automatica|automatisch antwoord|automatiskt? svar|autosvar|automaattinen vastaus|odpowiedź automatyczna|automatická odpověď|автоматический ответ|автоответ|自動応答|自动回复|自动答复|자동 회신) ?(?:[:：]|$)/i;
const ABSENCE_SUBJECT = /^(?:auto:|out of (?:the )?office|away\b|on (?:vacation|leave)|abwesen|absen[ct])/i;

function hasResponderHeader(message) {
  return (
    /^auto-replied/i.test(getHeader(message, 'auto-submitted')) ||
    /^multipart\/report\b.*disposition-notification/is.test(getHeader(message, 'content-type')) ||
    /^vacation$/i.test(getHeader(message, 'x-apple-action')) ||
    PRECEDENCE_HEADER_KEYS.some((key) => /^auto[_-]reply$/i.test(getHeader(message, key))) ||
    RESPONDER_HEADER_KEYS.some((key) => !/^(?:no|false|)$/i.test(getHeader(message, key)))
  );
}

/**
 * Monitoring mail is `auto-generated` too, and a person may write "Out of office" as a subject.
 * Both are real work, so without a responder header two signals must agree.
 */
function isAutoReply(message, { subject, inReplyTo }) {
  if (hasResponderHeader(message)) return true;

  const isReply = inReplyTo.length > 0;
  const hasNullSender = getHeader(message, 'return-path') === '<>';
  const isAutoSubmitted = /^auto-/i.test(getHeader(message, 'auto-submitted'));
  const isMachineSent =
    hasNullSender ||
    isAutoSubmitted ||
    /\ball\b/i.test(getHeader(message, 'x-auto-response-suppress')) ||
    /^(?:bulk|junk)$/i.test(getHeader(message, 'precedence'));

  if (RESPONDER_SUBJECT.test(subject)) return isReply || isMachineSent;
  if (ABSENCE_SUBJECT.test(subject)) return hasNullSender || (isReply && isMachineSent);
  return isReply && isAutoSubmitted && hasNullSender;
}

/** Returns `{ automatic, bounce }`. Read receipts and successful-delivery reports count as auto-replies. */
export function classifyAutomaticMail(message, headers, bodyText) {
  if (isDeliveryReport(message, headers)) {
    const bounce = readBounce(message, headers, bodyText);
    return { automatic: bounce ? 'bounce' : 'autoReply', bounce };
  }
  return { automatic: isAutoReply(message, headers) ? 'autoReply' : null, bounce: null };
}
