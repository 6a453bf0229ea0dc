import { noteCommands } from '@rovedesk/backend/domain/commands/notes.js';
import { MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { findMentionedIds } from '@rovedesk/backend/domain/mentions.js';

const MAX_NOTE_INTERVAL_MS = 7 * MINUTE_MS;

// `reactions` maps a member's key to an emoji.
const NOTES_BY_SUBJECT = {
  'X-ray software cannot reach the imaging server': [
    {
      author: 'lead',
      text: '@Theo Brandt they have patients booked all day. Drop the rest if you need to.',
      reactions: { tech: '👍' },
      seenBy: ['tech', 'tech2'],
    },
    {
      author: 'tech',
      text: 'The server is fine. The corridor switch has been unreachable since 03:10.',
      reactions: { lead: '👀', tech2: '👀' },
      seenBy: ['lead', 'tech2'],
    },
    {
      author: 'tech2',
      text: '@Theo Brandt one blinking orange light is a dead power supply on that model. There is a spare on shelf B.',
      seenBy: ['lead'],
    },
  ],
  'Scanners lose Wi-Fi in loading bay 3': [
    {
      author: 'tech2',
      text: 'Measured -81 dBm behind the racking. @Callum Reid can you quote one more access point?',
      reactions: { sales: '✅' },
      seenBy: ['sales'],
    },
    { author: 'sales', text: 'Will do. @Priya Raman who is free to fit it next week?', seenBy: ['tech2'] },
  ],
  'Is this invoice email genuine?': [
    {
      author: 'lead',
      text: 'The sender domain was registered last week. @Theo Brandt check who else got it, please.',
    },
  ],
  'VPN drops every 20 minutes from home': [
    {
      author: 'tech',
      text: 'Looks like the home router dropping idle UDP. Trying a shorter keepalive.',
      seenBy: ['lead'],
    },
  ],
};

async function seedNotes(demo, ticket, notes) {
  const ticketId = ticket.id;
  const intervalMs = Math.min(
    MAX_NOTE_INTERVAL_MS,
    Math.floor((Date.now() - ticket.lastMessageAt) / notes.length),
  );
  for (const [index, { author, text, reactions = {}, seenBy = [] }] of notes.entries()) {
    const noteId = `${ticketId}-note-${index}`;
    const mentions = findMentionedIds(text, Object.values(demo.members));
    const now = ticket.lastMessageAt + (index + 1) * intervalMs;
    await demo.run(author, noteCommands.add, { id: noteId, ticketId, text, mentions }, { now });
    for (const [memberKey, emoji] of Object.entries(reactions))
      await demo.run(memberKey, noteCommands.setReaction, { ticketId, noteId, emoji, isReacted: true });
    for (const memberKey of seenBy)
      await demo.run(memberKey, noteCommands.markSeen, { ticketId, noteIds: [noteId] });
  }
}

export async function seedChat(demo) {
  const tickets = (await demo.list('tickets')).filter(({ subject }) => subject in NOTES_BY_SUBJECT);
  for (const ticket of tickets) await seedNotes(demo, ticket, NOTES_BY_SUBJECT[ticket.subject]);
}
