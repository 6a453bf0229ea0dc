import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { useToaster } from '../../context/ToastProvider';
import { useIsOffline } from '../../hooks/useIsOffline';
import { shareFile } from '../../services/shareFile';

/** Resolves the MediaStore `url` of `storageKey`. `status` is `loading`, `ready`, `offline`, `error` or `missing`. */
export function useAttachmentUrl(storageKey) {
  const { media } = useServices();
  const isOffline = useIsOffline();
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    if (!media || !storageKey) return;
    media.getUrl(storageKey).then(
      (url) => setAnswer({ storageKey, url, status: 'ready' }),
      () => setAnswer({ storageKey, url: null, status: isOffline ? 'offline' : 'error' }),
    );
  }, [media, storageKey, isOffline]);

  if (!media || !storageKey) return { url: null, status: 'missing' };
  return answer?.storageKey === storageKey ? answer : { url: null, status: 'loading' };
}

/** Downloads `attachment` and opens the share sheet, from which any installed app can take it. */
export function useAttachmentShare({ fileName, mime, storageKey }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const toaster = useToaster();
  const isOffline = useIsOffline();
  const [isSharing, setIsSharing] = useState(false);

  async function shareAttachment() {
    setIsSharing(true);
    try {
      await shareFile({ fileName, mime, url: await media.getUrl(storageKey) });
    } catch (error) {
      if (isOffline) toaster.show({ message: t('errors.offline'), tone: 'red' });
      else toaster.showError(error);
    }
    setIsSharing(false);
  }

  return { shareAttachment, isSharing };
}
