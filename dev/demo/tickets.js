import { getNextWorkingMorning, measureBusinessTime } from '@rovedesk/backend/domain/businessHours.js';
import { messageCommands } from '@rovedesk/backend/domain/commands/messages.js';
import { ticketCommands } from '@rovedesk/backend/domain/commands/tickets.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { getReadMarkPath } from '@rovedesk/backend/domain/tickets.js';
import { receiveMail } from '@rovedesk/backend/services/inbound/receiveMail.js';
import { changeTicket } from '@rovedesk/backend/services/tickets.js';
import { randomUUID } from 'node:crypto';
import MailComposer from 'nodemailer/lib/mail-composer';
import { buildTicketScenarios } from './ticketScenarios.js';

const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="280" height="72">
<rect width="280" height="72" fill="#12403f"/><path d="M16 56 36 18l12 22 8-12 16 28z" fill="#9fd8cb"/>
<text x="86" y="44" font-family="sans-serif" font-size="22" fill="#fff">Fjord Architects</text></svg>`;

function getStepInstant({ age, minutesAgo }, { workspace, now }) {
  if (minutesAgo) return now - minutesAgo * MINUTE_MS;
  let instant = now;
  let remainingMs = Math.round(age * HOUR_MS);
  while (remainingMs > 0) {
    const earlierInstant = instant - Math.max(remainingMs, 5 * MINUTE_MS);
    remainingMs -= measureBusinessTime(earlierInstant, instant, workspace);
    instant = earlierInstant;
  }
  return instant;
}

function quoteReply({ reply, instant }, { deskName, deskAddress }) {
  return `On ${new Date(instant).toUTCString()}, ${deskName} <${deskAddress}> wrote:\n> ${reply}`;
}

async function getSender(demo, { from, contactId }) {
  if (from) return from;
  const { name, email } = await demo.get(`contacts/${contactId}`);
  return { name, address: email };
}

/** Applies the dispatcher's choices in one transaction. */
function triageTicket(demo, ticketId, scenario, now) {
  const { assignee, priority = 'normal', boardId = assignee ? 'service-desk' : null, tagIds = [] } = scenario;
  const assigneeId = assignee ? demo.members[assignee].id : null;
  const changes = { assigneeId, priority, boardId, tagIds, pinnedBy: scenario.isPinned ? [assigneeId] : [] };
  return demo.transact(
    async (context) => {
      const ticket = await context.store.get(`tickets/${ticketId}`);
      await changeTicket({ ...context, member: demo.members.lead }, ticket, changes);
    },
    { now },
  );
}

async function playScenario(demo, scenario, { workspace, now }) {
  const { subject, assignee, snoozeDays, isArchived } = scenario;
  const steps = scenario.steps.map((step) => ({
    ...step,
    instant: getStepInstant(step, { workspace, now }),
  }));
  const from = await getSender(demo, scenario);
  const firstMessageId = `${randomUUID()}@mail.example`;

  async function deliverMail({ mail, html, attachments, instant }, fields) {
    const headers = { from, to: workspace.deskAddress, subject, date: new Date(instant) };
    const composer = new MailComposer({ ...headers, text: mail, html, attachments, ...fields });
    return receiveMail(await demo.openScope(instant), await composer.compile().build());
  }

  const { ticketId } = await deliverMail(steps[0], { messageId: firstMessageId });
  await triageTicket(demo, ticketId, scenario, steps[0].instant + 3 * MINUTE_MS);
  for (const [previousIndex, step] of steps.slice(1).entries()) {
    if (step.reply) {
      const input = {
        id: randomUUID(),
        ticketId,
        text: step.reply,
        status: step.status,
        seenInboundAt: step.instant,
      };
      await demo.run(assignee, messageCommands.send, input, { now: step.instant });
      const readMark = { readAt: step.instant, markedUnread: false, updatedAt: step.instant };
      await demo.seed({ [getReadMarkPath(demo.members[assignee].id, ticketId)]: readMark });
    } else {
      const text = `${step.mail}\n\n${quoteReply(steps[previousIndex], workspace)}`;
      await deliverMail(step, { subject: `Re: ${subject}`, text, references: [firstMessageId] });
    }
  }

  const options = { now: steps.at(-1).instant + MINUTE_MS };
  const input = { ticketIds: [ticketId], seenInboundAt: { [ticketId]: options.now } };
  if (isArchived) await demo.run(assignee, ticketCommands.archive, input, options);
  if (snoozeDays) {
    const snoozeUntil = getNextWorkingMorning(now + snoozeDays * DAY_MS, workspace);
    await demo.run(assignee, ticketCommands.snooze, { ...input, snoozeUntil }, options);
  }
}

export async function seedTickets(demo) {
  const { media } = demo.services;
  const clock = { workspace: await demo.get(WORKSPACE_PATH), now: Date.now() };
  // The dev file server stands in for the sender's web server, so that "Load images" has something to load.
  const { storageKey } = await media.upload({
    fileName: 'signature.svg',
    mime: 'image/svg+xml',
    content: Buffer.from(SIGNATURE_SVG),
  });
  for (const scenario of buildTicketScenarios(await media.getUrl(storageKey)))
    await playScenario(demo, scenario, clock);
}
