import { readFileSync } from 'node:fs';
import { MINUTE_MS } from '../../backend/domain/dates.js';
import { buildMessage } from '../../backend/domain/messages.js';
import { buildNotePatch } from '../../backend/domain/notes.js';
import { buildTicket } from '../../backend/domain/tickets.js';

const LOGO = readFileSync(new URL('../../frontend/assets/mark.png', import.meta.url));
const REPORT_ROWS = [
  ['Job', 'Host', 'Started', 'Duration', 'Transferred', 'Repository', 'Outcome'],
  ['Nightly', 'ALD-SQL01', '22:00', '1h 12m', '412 GB', 'NAS-01', 'Snapshot timed out'],
];
const renderRow = (cells) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`;

/** A table-layout mail with an embedded logo, white text on a dark cell and a wide table of data. */
export const BACKUP_REPORT_MAIL = {
  subject: 'Backup report',
  html: `<table width="600" bgcolor="#ffffff">
<tr><td bgcolor="#102a43"><img src="cid:logo" alt="Vendor logo" width="48"><p style="color:#fff">Backup summary</p></td></tr>
<tr><td style="color:#000">One job needs attention.<table>${REPORT_ROWS.map(renderRow).join('')}</table></td></tr>
</table>`,
  attachments: [{ filename: 'logo.png', content: LOGO, cid: 'logo' }],
};

/** Returns `{ path: fields }` for a ticket whose messages read "Update 1." to "Update `messageCount`.". */
export function buildLongThread(ticketId, messageCount) {
  const now = Date.now();
  const ticket = buildTicket({ number: 999, subject: 'Office move', status: 'closed' }, now);
  const messages = Array.from({ length: messageCount }, (_, index) => {
    const text = `Update ${index + 1}.`;
    const message = buildMessage({
      ticketId,
      from: 'dana@alder.example',
      bodyText: text,
      bodyHtml: `<p>${text}</p><p>Desk ${index + 1} is patched.</p>`,
      sentAt: now - (messageCount - index) * MINUTE_MS,
    });
    return [`tickets/${ticketId}/messages/message-${index}`, message];
  });
  return { [`tickets/${ticketId}`]: ticket, ...Object.fromEntries(messages) };
}

/** Returns `{ path: fields }` for notes by `member`. The newest is `note-0`, which reads "Checked port 0.". */
export function buildLongChat(ticketId, noteCount, member) {
  const patches = Array.from({ length: noteCount }, (_, index) =>
    buildNotePatch(
      { id: `note-${index}`, ticketId, text: `Checked port ${index}.`, mentions: [] },
      { member, now: Date.now() - index * MINUTE_MS },
    ),
  );
  return Object.fromEntries(patches.map(({ path, fields }) => [path, fields]));
}
