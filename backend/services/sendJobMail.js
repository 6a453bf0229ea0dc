import { PermanentJobError } from './jobQueue.js';

/** Marks our own mail, so that a copy that comes back to the desk cannot start a loop. */
export const WORKSPACE_HEADER = 'X-Rovedesk-Workspace';

function createUncertainError(cause) {
  return new PermanentJobError('uncertain', 'May have been sent', { cause });
}

/**
 * Sends one nodemailer `message` from the desk, at most once, on behalf of `scope.job`. Returns the
 * `rejected` addresses of a partly accepted mail. Throws a PermanentJobError with code `uncertain` or
 * `rejected`, or a plain error when a retry is safe.
 */
export async function sendJobMail(scope, message) {
  const { job, services, workspace } = scope;
  if (job.mailBodyStarted) throw createUncertainError();

  let hasBodyStarted = false;
  async function setBodyStarted(mailBodyStarted) {
    await scope.transact(({ store }) => store.update(`jobs/${job.id}`, { mailBodyStarted }));
    hasBodyStarted = mailBodyStarted;
  }

  try {
    const from = { name: workspace.deskName, address: workspace.deskAddress };
    const headers = { ...message.headers, [WORKSPACE_HEADER]: workspace.id };
    const { rejected } = await services.mailer.send({ from, ...message, headers }, () =>
      setBodyStarted(true),
    );
    return { rejected };
  } catch (error) {
    if (error.responseCode >= 500) {
      throw new PermanentJobError('rejected', `The mail server refused it: ${error.response}`, {
        cause: error,
      });
    }
    if (hasBodyStarted && !error.responseCode) throw createUncertainError(error);
    await setBodyStarted(false);
    throw error;
  }
}
