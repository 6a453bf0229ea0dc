import { t } from 'i18next';

/** Returns text for the user that describes `error`, which may be a plain object from the outbox. */
export function getErrorMessage(error) {
  if (error.code === 'forbidden') return t('errors.forbidden');
  if (error.code === 'storage') return t('errors.storage');
  if (error.code?.startsWith?.('auth/'))
    return t([`errors.auth.${error.code.slice('auth/'.length)}`, 'errors.fault']);
  if (error.kind === 'rejected' || error.name === 'CommandError' || error.code === 'stale-claims')
    return error.message;
  if (!error.kind) console.warn('Unexpected error', error);
  return t(error.kind === 'offline' ? 'errors.offline' : 'errors.fault');
}
