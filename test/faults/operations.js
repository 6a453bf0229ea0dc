import { messageCommands } from '../../backend/domain/commands/messages.js';
import { noteCommands } from '../../backend/domain/commands/notes.js';
import { ticketCommands } from '../../backend/domain/commands/tickets.js';
import { timeEntryCommands } from '../../backend/domain/commands/time.js';
import { DAY_MS } from '../../backend/domain/dates.js';
import { FAULT_ADDRESSES } from '../../dev/servers/smtpFaults.js';
import { pickRandom } from '../support/random.js';

const WORK_TYPE = 'Remote support';
const SMTP_FAULTS = ['hang', 'defer', 'defer', ...Array(7).fill(null)];

export const getClientAddress = (workspace) => `client@${workspace.id}.example`;

/** Returns a random command. Its `marker` is the id and the text of whatever it creates. */
export function generateOperation({ workspace, random, marker, ticketId }) {
  const smtpFault = pickRandom(random, SMTP_FAULTS);
  const reply = {
    to: [getClientAddress(workspace)],
    cc: smtpFault ? [FAULT_ADDRESSES[smtpFault]] : [],
    time: { id: marker, minutes: 15, workType: WORK_TYPE },
  };
  const period = { start: Date.now() - DAY_MS, minutes: 12 };
  const operation = pickRandom(random, [
    {
      type: 'reply',
      smtpFault,
      command: messageCommands.send,
      input: { id: marker, text: marker, ...reply },
    },
    { type: 'note', command: noteCommands.add, input: { id: marker, text: marker } },
    { type: 'time', command: timeEntryCommands.add, input: { id: marker, workType: WORK_TYPE, period } },
    { type: 'subject', command: ticketCommands.setSubject, input: { subject: marker } },
  ]);
  return { ...operation, marker, ticketId, input: { ...operation.input, ticketId } };
}
