export const FAULT_ADDRESSES = {
  reject: 'reject@faults.example',
  defer: 'defer@faults.example',
  hang: 'hang@faults.example',
};

function createSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/** Makes the local SMTP server refuse, defer once, or accept and then hang, for mail to FAULT_ADDRESSES. */
export function enableFaultAddresses({ hooks, mails }) {
  const deferredMessageIds = new Set();

  hooks.onRecipient = (address) => {
    if (address === FAULT_ADDRESSES.reject) throw createSmtpError(550, 'No such mailbox');
  };

  hooks.onMail = async (mail) => {
    if (mail.recipients.includes(FAULT_ADDRESSES.defer) && !deferredMessageIds.has(mail.messageId)) {
      deferredMessageIds.add(mail.messageId);
      throw createSmtpError(451, 'Try again later');
    }
    if (mail.recipients.includes(FAULT_ADDRESSES.hang)) {
      mails.push(mail);
      await new Promise(() => {});
    }
  };
}
