import { updateRecord } from '@rovedesk/backend/domain/patches.js';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useSession } from '../context/session';
import { useToaster } from '../context/ToastProvider';

/**
 * The session's `submit`, `writeOwn` and `call` for use outside forms: a failure shows a toast, and the
 * promise resolves to `{ ok, value }` instead of rejecting. Forms call the session directly, so that
 * errors reach their fields.
 */
export function useCommands() {
  const session = useSession();
  const toaster = useToaster();

  return useMemo(() => {
    async function reportOutcome(promise) {
      try {
        return { ok: true, value: await promise };
      } catch (error) {
        toaster.showError(error);
        return { ok: false, value: null };
      }
    }

    function updatePrefs(changes) {
      const fields = Object.fromEntries(
        Object.entries(changes).map(([name, value]) => [`prefs.${name}`, value]),
      );
      const patch = updateRecord(`members/${session.memberId}`, fields);
      return reportOutcome(session.writeOwn([patch], { summary: t('common.prefsSummary') }));
    }

    return {
      submit: (...args) => reportOutcome(session.submit(...args)),
      writeOwn: (...args) => reportOutcome(session.writeOwn(...args)),
      call: (...args) => reportOutcome(session.call(...args)),
      updatePrefs,
    };
  }, [session, toaster]);
}
