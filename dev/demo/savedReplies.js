const SIGN_OFF = '\n\nKind regards,\n{myName}\nHarbourline IT';

const SHARED_REPLIES = {
  'Looking into it':
    'Thanks for letting us know. I have picked this up as {ticketNumber} and will update you within the hour.',
  'Book a remote session':
    'I would like to take a look on your screen. It should take about 15 minutes. What time suits you today?',
  'Fixed, please confirm':
    'This should now be working. Please try it once more and reply to this email if anything is still wrong.',
  'Suspicious email':
    'Good call on checking with us. Please do not open its links or attachments. If you already did, phone us now and we will reset your password together.',
  'New starter details':
    'To have everything ready on day one, we need:\n\n1. Full name and job title\n2. Start date\n3. A colleague whose access we should copy\n4. Laptop or desktop',
};

const PERSONAL_REPLIES = {
  'On my way': 'I am on my way to {clientName} now and should be with you in about 30 minutes.',
};

function buildReplies(textsByTitle, ownerId) {
  return Object.entries(textsByTitle).map(([title, text], index) => [
    `savedReplies/${ownerId ?? 'shared'}-${index}`,
    { title, body: `Hi {contactFirstName},\n\n${text}${SIGN_OFF}`, ownerId },
  ]);
}

export async function seedSavedReplies(demo) {
  const replies = [
    ...buildReplies(SHARED_REPLIES, null),
    ...buildReplies(PERSONAL_REPLIES, demo.members.tech.id),
  ];
  await demo.seed(Object.fromEntries(replies));
}
