import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readMail } from '../../backend/services/mailReader/readMail.js';
import { buildRawMail } from '../support/buildMail.js';

const DESK = 'Sam Ortiz <support@desk.example>';
const ANSWER = 'The lamp blinks amber.';
const QUESTION = 'What does the status lamp show?';
const ATTRIBUTION = `On Wed, Mar 4, 2026 at 8:15 AM ${DESK} wrote:`;
const HEADER_BLOCK = `From: ${DESK}\nSent: Wednesday, March 4, 2026 8:15 AM\nTo: Dana Whitlock\nSubject: Scanner`;

const convertToHtml = (text) => text.replaceAll('<', '&lt;').replaceAll('\n', '<br>');
const buildOutlookHtml = (newHtml, historyHtml) =>
  `<div>${newHtml}</div><hr><div>${convertToHtml(HEADER_BLOCK)}</div><div>${historyHtml}</div>`;
const buildGmailHtml = (newHtml, historyHtml, trailingHtml = '') =>
  `<div>${newHtml}</div><div><div>${convertToHtml(ATTRIBUTION)}</div>` +
  `<blockquote>${historyHtml}</blockquote>${trailingHtml}</div>`;

async function readReply(fields) {
  return readMail(
    await buildRawMail({ subject: 'Re: Scanner', inReplyTo: 'parent@desk.example', ...fields }),
  );
}

function assertFolded({ bodyHtml, quotedHtml }) {
  assert.ok(bodyHtml.includes(ANSWER), `bodyHtml lacks the answer: ${bodyHtml}`);
  assert.ok(!bodyHtml.includes(QUESTION), `bodyHtml has the history: ${bodyHtml}`);
  assert.ok(quotedHtml.includes(QUESTION), `quotedHtml lacks the history: ${quotedHtml}`);
}

describe('folds a quote under an attribution', () => {
  const attributions = {
    English: ATTRIBUTION,
    'wrapped before the verb': ATTRIBUTION.replace(' wrote', '\nwrote'),
    'wrapped inside the address': ATTRIBUTION.replace('> wrote', '\n> wrote'),
    'without an address': 'On 04/03/2026 08:15, Sam Ortiz wrote:',
    'between dashes': '---- Sam Ortiz wrote ----',
    'German, author first': `${DESK} schrieb am Mi., 4.\nMärz 2026, 08:15:`,
    French: `Le mer. 4 mars 2026 à 08:15, ${DESK} a écrit\u00A0:`,
    Italian: `Il giorno mer 4 mar 2026 alle ore 08:15 ${DESK} ha scritto:`,
    Swedish: `ons 4 mars 2026 kl. 08:15 skrev ${DESK}:`,
    Finnish: 'ke 4.3.2026 klo 8.15 Sam Ortiz (support@desk.example) kirjoitti:',
    Turkish: `${DESK}, 4 Mar 2026 Çar, 08:15 tarihinde şunu\nyazdı:`,
    Japanese: `2026年3月4日(水) 8:15 ${DESK}:`,
    Chinese: `${DESK} 于2026年3月4日周三 08:15写道：`,
    Korean: `2026년 3월 4일 (수) 오전 8:15, ${DESK}님이 작성:`,
    'an unlisted language': `Kontakt ${DESK} kirjutas kuupäeval K, 4. märts 2026 kell 08:15:`,
  };
  for (const [name, attribution] of Object.entries(attributions)) {
    test(name, async () => {
      assertFolded(await readReply({ text: `${ANSWER}\n\n${attribution}\n\n> ${QUESTION}\n>\n> Sam\n` }));
    });
  }
});

describe('folds trailing history', () => {
  const replies = {
    'under an Outlook header block': { text: `${ANSWER}\n\n${HEADER_BLOCK}\n\n${QUESTION}` },
    'under a German header block': {
      subject: '[EXTERN] AW: Scanner',
      text: `${ANSWER}\n\nVon: ${DESK}\nGesendet: Mittwoch, 4. März 2026 08:15\nAn: Dana\nBetreff: Scanner\n\n${QUESTION}`,
    },
    'under a header block that directly follows an address line': {
      html: `<p>${ANSWER}</p><p>A: 12 Mill Lane</p><p>${convertToHtml(HEADER_BLOCK)}</p><p>${QUESTION}</p>`,
    },
    'under a header block with no address or subject': {
      text: `${ANSWER}\n\nFrom: Sam\nSent: 4 March 2026\nTo: Dana\n\n${QUESTION}`,
    },
    'under a separator alone': { text: `${ANSWER}\n\n-----Original Message-----\n\n${QUESTION}` },
    'without quote marks': { text: `${ANSWER}\n\n${ATTRIBUTION}\n\n${QUESTION}` },
    'in a blockquote': { html: buildGmailHtml(ANSWER, QUESTION) },
    'inside a layout table': { html: `<table><tr><td>${buildGmailHtml(ANSWER, QUESTION)}</td></tr></table>` },
    'with a coloured signature': {
      html: buildOutlookHtml(
        ANSWER,
        `<p>${QUESTION}</p><p>Regards,</p><p style="color:#c00000">Sam Ortiz</p>`,
      ),
    },
    'with a coloured link': {
      html: buildOutlookHtml(
        ANSWER,
        `${QUESTION} <a href="https://desk.example" style="color:blue">Guide</a>`,
      ),
    },
    'that greets the sender by name': { text: `${ANSWER}\n\n${HEADER_BLOCK}\n\nDana\n\n${QUESTION}` },
    'after pasted headers': {
      text: `This one bounced:\n\n${HEADER_BLOCK}\n\n${ANSWER}\n\n${ATTRIBUTION}\n> ${QUESTION}`,
    },
    'after a shell prompt': { text: `> ping scanner\n> ${ANSWER}\n\nOdd.\n\n${ATTRIBUTION}\n> ${QUESTION}` },
    'after an answer on the attribution line': { text: `${ANSWER} ${ATTRIBUTION}\n> ${QUESTION}` },
    'after a line that starts with a date': {
      text: `On 3 March 2026 ${ANSWER}\n${ATTRIBUTION}\n> ${QUESTION}`,
    },
    'before a postscript under the signature': {
      text: `Restarted.\n\n${ATTRIBUTION}\n> ${QUESTION}\n\n-- \nDana\nPS: ${ANSWER}`,
    },
    'after the last inline answer': {
      html: buildGmailHtml('', 'Is it on?', `<div>${ANSWER}</div><blockquote>${QUESTION}</blockquote>`),
    },
  };
  for (const [name, fields] of Object.entries(replies)) {
    test(name, async () => assertFolded(await readReply(fields)));
  }
});

describe('keeps new words visible', () => {
  const vendorBlock = 'From: Kit <kit@vendor.example>\nSent: 3 March 2026 14:02\nTo: Dana\nSubject: Scanner';
  const replies = {
    'bottom-posted': { text: `${ATTRIBUTION}\n> ${QUESTION}\n\n${ANSWER}` },
    'between quoted lines': { text: `Hi\n\n${ATTRIBUTION}\n> ${QUESTION}\n${ANSWER}\n> Sam` },
    'typed into a quote with nothing above': { text: `${ATTRIBUTION}\n> ${QUESTION} ${ANSWER}` },
    'typed into a quote under a device footer': {
      text: `Sent from my iPhone\n\n> ${ATTRIBUTION}\n> ${QUESTION} ${ANSWER}`,
    },
    'typed into a quote under a greeting and sign-off': {
      text: `Hi Sam,\n\nRegards,\nDana\n\n${HEADER_BLOCK}\n\n${QUESTION} ${ANSWER}`,
    },
    'announced as below': { text: `My comments are\nbelow.\n\n${HEADER_BLOCK}\n\n${QUESTION}\n${ANSWER}` },
    'announced in German': { text: `Antworten siehe unten.\n\n${HEADER_BLOCK}\n\n${QUESTION}\n${ANSWER}` },
    'announced in French': { text: `Mes réponses dans le texte.\n\n${ATTRIBUTION}\n> ${QUESTION} ${ANSWER}` },
    'tagged with initials': { text: `Here you go.\n\n${HEADER_BLOCK}\n\n${QUESTION}\n[DW] ${ANSWER}` },
    'tagged with a first name': { text: `Here you go.\n\n${HEADER_BLOCK}\n\n${QUESTION} Dana: ${ANSWER}` },
    'tagged with an arrow': { text: `Here you go.\n\n${HEADER_BLOCK}\n\n${QUESTION}\n--> ${ANSWER}` },
    'in capitals after a question': { text: `Done.\n\n${HEADER_BLOCK}\n\nIs it on? YES IT IS\n${ANSWER}` },
    'signed under unmarked history': { text: `Thanks.\n\n${HEADER_BLOCK}\n\n${QUESTION}\n\n${ANSWER}\nDana` },
    'coloured inline': {
      html: buildOutlookHtml('Done.', `${QUESTION} <font color="#00b050">${ANSWER}</font>`),
    },
    'coloured by a class': {
      html: `<style>.reply{color:red}</style>${buildOutlookHtml('Done.', `${QUESTION} <span class="reply">${ANSWER}</span>`)}`,
    },
    'coloured in a blockquote': {
      html: buildGmailHtml('Done.', `<p>${QUESTION}</p><p style="color:rgb(0,0,255)">${ANSWER}</p>`),
    },
    'in black after a coloured question': {
      html: buildOutlookHtml('Done.', `<span style="color:#1f497d">${QUESTION}</span> ${ANSWER}`),
    },
    'in bold after a question': { html: buildOutlookHtml('Done.', `${QUESTION} <b>${ANSWER}</b>`) },
    highlighted: {
      html: buildOutlookHtml('Done.', `<p>${QUESTION}</p><span style="background:yellow">${ANSWER}</span>`),
    },
    'in a trailing shell prompt': { text: `I ran the check.\n\n> status\n> ${ANSWER}` },
    'in a shell prompt after a quote': { text: `${ATTRIBUTION}\n> ${QUESTION}\n\nRan it.\n\n> ${ANSWER}` },
    'in a shell prompt separated from a quote by a blank line': {
      text: `Ran it.\n\n${ATTRIBUTION}\n> ${QUESTION}\n> Sam\n\n> status\n> ${ANSWER}`,
    },
    'in a blockquote used for emphasis': {
      html: `<p>From the manual.</p><blockquote>${ANSWER}</blockquote>`,
    },
    "quoted after the author's own sentence": { text: `Hello.\n\nThe vendor wrote:\n> ${ANSWER}` },
    "quoted after the author's own dated sentence": {
      text: `Hello.\n\nAt 10:32 the console wrote:\n> ${ANSWER}`,
    },
    'quoted after a sentence with a time and an address': {
      text: `Hello.\n\nAt 10:32 I ran this for dana@alder.example:\n> ${ANSWER}`,
    },
    'quoted from a colleague': {
      text: `FYI.\n\nOn 3 Mar 2026, at 14:02, Lee <lee@alder.example> wrote:\n> ${ANSWER}`,
    },
    'quoted from a third party': {
      text: `FYI.\n\nOn 3 Mar 2026, at 14:02, Kit <kit@vendor.example> wrote:\n> ${ANSWER}`,
    },
    'after pasted headers': { text: `This never came.\n\n${vendorBlock}\n\n${ANSWER}` },
    'after pasted trace headers': { text: `Is it spam?\n\nReceived: by mx\n${HEADER_BLOCK}\n\n${ANSWER}` },
    'after a forwarding request': {
      text: `Add a rule.\n\nFrom: a@alder.example\nTo: b@alder.example\nDate: 9 March\n\n${ANSWER}`,
    },
    'after a booking': {
      text: `Book a visit.\n\nDate: 9 March\nFrom: 09:00\nTo: 11:00\nSubject: Scanner\n\n${ANSWER}`,
    },
    'after a booking under a rule': {
      text: `Book a visit.\n-------\nDate: 9 March\nFrom: 09:00\nTo: 11:00\nSubject: Scanner\n\n${ANSWER}`,
    },
    'after a log line': { text: `Log.\n\n2026-03-04 08:15:02 rejected <support@desk.example>:\n${ANSWER}` },
    'in a forward with only a signature': {
      subject: 'FW: Scanner',
      text: `Dana\n\n${HEADER_BLOCK}\n\n${ANSWER}`,
    },
    'in a Norwegian forward': {
      subject: 'VS: Scanner',
      text: `Dana\n\nFra: ${DESK}\nSendt: 4. mars 2026 08:15\nEmne: Scanner\n\n${ANSWER}`,
    },
    'after an itinerary': {
      text: `I travel.\n\nFrom: Oslo\nTo: Bergen\nDate: 9 March 2026 10:00\n\n${ANSWER}`,
    },
    'in a forward inside a reply': {
      text: `FYI\n\n----- Forwarded message -----\n${HEADER_BLOCK}\n\n${ANSWER}`,
    },
    'quoted in a mail that is not a reply': {
      subject: 'Scanner',
      inReplyTo: undefined,
      text: `Please check.\n\n${ATTRIBUTION}\n> ${ANSWER}`,
    },
  };
  for (const [name, fields] of Object.entries(replies)) {
    test(name, async () => {
      const { bodyText } = await readReply(fields);
      assert.ok(bodyText.includes(ANSWER), `bodyText lacks the answer: ${bodyText}`);
    });
  }
});

test('marks an answer that only its colour distinguishes', async () => {
  const html = buildOutlookHtml('Done.', `${QUESTION} <span style="color:#0070c0">${ANSWER}</span>`);
  const { bodyHtml } = await readReply({ html });
  assert.ok(bodyHtml.includes(`${QUESTION} <mark>${ANSWER}</mark>`), bodyHtml);
});
