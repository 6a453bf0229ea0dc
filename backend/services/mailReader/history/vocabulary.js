/** Builds a regular expression group from comma-separated `alternatives`. */
const buildGroup = (alternatives) => `(?:${alternatives.trim().split(/,\s+/).join('|')})`;
const compilePattern = (source) => new RegExp(source, 'iu');
const WORD_START = '(?<!\\p{L})';
const WORD_END = '(?!\\p{L})';

const SUBJECT_TAGS = '^(?:(?:\\[[^\\]]{0,60}\\]|\\*{0,3}(?:external|extern|ext)\\*{0,3}):? ?){0,4}';
const REPLY_PREFIXES = buildGroup(
  're, aw, sv, vs, antw, antwort, r, rif, res, odp, ynt, vá, ответ, отв, απ, השב, رد, 回复, 回覆, 答复, 返信, 회신',
);
const FORWARD_PREFIXES = buildGroup(
  'fwd?, wg, tr, rv, enc, i, vb, vl, pd, doorst, videresendt?, [iİ]lt, пересл, 转发, 轉寄, 転送, 전달',
);
export const REPLY_SUBJECT = compilePattern(`${SUBJECT_TAGS}${REPLY_PREFIXES}(?:[[(]\\d+[\\])])? ?[:：]`);
export const FORWARD_SUBJECT = compilePattern(`${SUBJECT_TAGS}${FORWARD_PREFIXES} ?[:：]|\\(fwd\\)$`);

/** The labels of a quoted header block, by field. */
export const HEADER_LABELS = Object.entries({
  from: 'from, von, de, van, da, fra, från, od, mittente, nadawca, lähettäjä, feladó, kimden, de la, от, от кого, від, από, מאת, من, 发件人, 寄件者, 差出人, 보낸 사람',
  sent: `sent, sent at, gesendet, envoyé, envoyé le, message du, enviad[oa], enviado el, enviad[oa] em,
    verzonden, inviato, sendt, skickat, wysłano, lähetetty, odesláno, elküldve, küldve, gönderildi, trimis,
    отправлено, надіслано, στάλθηκε, נשלח, تاريخ الإرسال, 发送时间, 寄件日期, 送信日時, 보낸 날짜`,
  date: 'date, datum, fecha, data, dato, päivämäärä, tarih, дата, 日期, 时间, 日時',
  to: 'to, an, à, a, pour, para, aan, til, till, do, komu, vastaanottaja, címzett, kime, către, кому, προς, אל, إلى, 收件人, 收件者, 宛先, 받는 사람',
  subject: `subject, betreff, objet, sujet, asunto, assunto, onderwerp, oggetto, emne, ämne, temat, aihe, předmět, tárgy, konu,
    subiect, тема, θέμα, נושא, الموضوع, 主题, 主旨, 件名, 제목`,
  other:
    'cc, bcc, copie à, kopie, kopia, kopi, копия, 抄送, reply-to, antwort an, répondre à, importance, attachments',
  trace: 'received, return-path, message-id, dkim-signature, authentication-results, content-type, x-[\\w-]+',
}).map(([field, labels]) => ({ field, pattern: compilePattern(`^${buildGroup(labels)}$`) }));

export const REPLY_SEPARATOR = compilePattern(
  `^[-_=—]{2,} ?${buildGroup(`original message, original email, original, reply message, replied message, ursprüngliche nachricht, original-?nachricht,
    message d['’]origine, message original, mensaje original, mensagem original, messaggio originale,
    oorspronkelijk bericht, origineel bericht, oprindelig (?:besked|meddelelse), opprinnelig melding, ursprungligt meddelande,
    originalmeddelande, alkuperäinen viesti, oryginalna wiadomość, wiadomość oryginalna, původní (?:zpráva|e-mail),
    исходное сообщение, 原始邮件, 原始郵件, 元のメッセージ, 원본 메시지`)} ?[-_=—]{2,}$`,
);

export const FORWARD_SEPARATOR = compilePattern(
  `^[-_=— ]*${buildGroup(`(?:begin )?forwarded (?:message|e-?mail), forwarded by .+-, (?:anfang der )?weitergeleiteten? nachricht,
    (?:début du )?message (?:transféré|réexpédié), (?:inicio del )?mensaje reenviado,
    (?:início da )?mensagem (?:re)?encaminhada, (?:inizio )?messaggio inoltrato, (?:begin )?doorgestuurd bericht,
    (?:start på )?videresendt (?:besked|meddelelse|melding), vidarebefordrat (?:meddelande|mejl),
    wiadomość przekazana, treść przekazanej wiadomości, пересылаемое сообщение, 转发的?邮件, 転送されたメッセージ`)}[-_=—: ]*$`,
);

const FINAL_VERBS =
  buildGroup(`wrote, writes, a écrit, escribió, escreveu, ha scritto, geschreven, geschrieben,
  va escriure, a scris, írta, yazdı, menulis, đã viết, 写道, 寫道, 작성, 書きました, のメール`);
// These languages put the verb before the author.
const MEDIAL_VERBS =
  buildGroup(`schrieb, schreef, skrev, kirjoitti, napisał, napisała, pisze, napsal, napsala, napísal,
  написал, написала, пишет, пише, έγραψε, כתב, מאת, كتب`);
export const ATTRIBUTION_VERB = compilePattern(
  `${FINAL_VERBS}(?: ?[:：]| ?-{2,})?$|${WORD_START}${MEDIAL_VERBS}${WORD_END}.{0,160}(?:[:：]|--)$`,
);

/** The words that precede the date of an attribution. Case-sensitive, as clients capitalise them. */
export const DATE_OPENERS = buildGroup(
  'On, At, Am, Le, El, Em, Il, In data, Op, Den, På, Dnia, W dniu, Dne, Pada, Vào, În, Στις, 在',
);

export const SIGN_OFF = compilePattern(
  `^${buildGroup(`(?:(?:best|kind|warm|with) )?regards, best(?: wishes)?, (?:many )?thanks, thank you, cheers, sincerely,
    (?:mit )?(?:\\p{L}+ )?gr(?:üßen?|üssen?|uß), (?:bien )?cordialement, (?:un )?saludos?, atentamente, atenciosamente,
    (?:cordiali )?saluti, (?:met vriendelijke )?groet(?:en)?, (?:med )?v[eä]nn?lig h[iä]ls\\p{L}+, mvh, pozdrawiam, с уважением`)}(?:, \\p{L}+)?[,.!]?$`,
);

export const FOOTER_START = compilePattern(
  `^${buildGroup(`sent (?:from|with|via|using) , get outlook for , von meinem .{1,40} gesendet, envoyé (?:de|depuis) mon ,
    enviado (?:desde mi|do meu) , inviato da , verzonden (?:vanaf|met) , sendt fra , skickat från ,
    confidentiality notice, disclaimer${WORD_END}, (?:this|the information \\w+ (?:in )?this) (?:e-?mail|message|communication).{0,160}(?:confidential|scanned|checked for viruses|intended)`)}`,
);

const ANSWER_WORDS =
  buildGroup(`answer\\p{L}*, repl(?:y|ies|ied), respon\\p{L}+, comment\\p{L}*, notes, remarks, feedback, edits,
  corrections, filled, marked, \\p{L}{0,2}antwort\\p{L}*, anmerkung\\p{L}*, kommentar\\p{L}*, répon\\p{L}+, respuestas?, comentarios, respostas?,
  rispost[ae], antwoord\\p{L}*, reacties?, svar\\p{L}*, odpowiedzi, ответы`);
const POSITION_WORDS =
  buildGroup(`below, beneath, underneath, (?:next to|under|after|against|beside) (?:each|your),
  (?:with)?in(?:to)? (?:your|the) (?:text|questions|list|original), (?:with)?in(?:to)? your (?:e-?mail|mail|message), unten, im text, ci-dessous, plus bas, dans le texte, abajo, entre líneas, abaixo,
  sotto, hieronder, nedan, nedenfor, poniżej, ниже`);
const STYLE_WORDS = buildGroup(`in-?line, interleaved,
  in (?:red|blue|green|purple|orange|yellow|bold|italics?|caps|capitals|colou?r|rot|blau|grün|fett|rosso|blu|(?:het )?rood),
  en (?:rouge|bleu|vert|gras|rojo|azul), em (?:vermelho|azul)`);
/** Wording by which an author announces text inside the history. */
export const INLINE_ANSWER_NOTICE = compilePattern(
  WORD_START +
    `(?:${ANSWER_WORDS}${WORD_END}[^.!?]{0,60}${WORD_START}(?:${POSITION_WORDS}|${STYLE_WORDS}|in line)` +
    `|(?:see|siehe|voir|ver|vedi|zie|se) (?:\\p{L}+ )?${POSITION_WORDS}` +
    `|(?:see|mine|my|below|siehe|voir)${WORD_END}[^.!?]{0,30}${WORD_START}${STYLE_WORDS}` +
    `|${POSITION_WORDS}${WORD_END}[^.!?]{0,30}${WORD_START}${ANSWER_WORDS}|^${STYLE_WORDS})` +
    WORD_END,
);
