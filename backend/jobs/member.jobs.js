import { queryUnresolvedTicketsOfMember } from '../domain/queries/members.js';
import { syncAccount } from '../services/accounts.js';
import { enqueueJob } from '../services/jobQueue.js';
import { renderBrandedMail } from '../services/mailLayout.js';
import { processPages } from '../services/paging.js';
import { sendJobMail } from '../services/sendJobMail.js';
import { changeTickets } from '../services/tickets.js';

async function syncMemberAccount({ store, services, transact }, { memberId, sendInvitation }) {
  await syncAccount(services.auth, await store.get(`members/${memberId}`));
  // A separate job, so that an SMTP outage never delays a later change of claims.
  if (sendInvitation)
    await transact((context) => enqueueJob(context.store, 'member.sendInvitation', { memberId }));
}

async function sendInvitationMail(scope, { memberId }) {
  const { store, services, workspace } = scope;
  const member = await store.get(`members/${memberId}`);
  if (!member.active) return;
  await sendJobMail(scope, {
    to: { name: member.name, address: member.email },
    subject: `Join ${workspace.name} on Rovedesk`,
    ...renderBrandedMail({
      workspace,
      heading: `Welcome, ${member.name}`,
      paragraphs: [
        `You have been invited to ${workspace.name}. Choose a password, then sign in to the Rovedesk app as ${member.email}.`,
      ],
      action: {
        label: 'Choose a password',
        url: await services.auth.generatePasswordResetLink(member.email),
      },
      footnotes: ['If the link has expired, open the app and choose "Email me a sign-in link".'],
    }),
  });
}

async function reassignTickets({ transact }, { memberId, successorId }) {
  const query = queryUnresolvedTicketsOfMember({ memberId });
  await processPages(query, () =>
    transact(async (context) => {
      const tickets = await context.store.find(query);
      await changeTickets(context, tickets, { assigneeId: successorId });
      return tickets;
    }),
  );
}

export const memberJobs = {
  handlers: {
    'member.syncAccount': { run: syncMemberAccount },
    'member.sendInvitation': { run: sendInvitationMail },
    'member.reassignTickets': { run: reassignTickets },
  },
  sweepTasks: [],
};
