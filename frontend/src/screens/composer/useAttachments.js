import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { deleteUnusedFiles, importPickedFiles } from '../../services/attachments/attachmentFiles';

/** Adds files to and removes them from the composer's `form`, together with their copies on the device. */
export function useAttachments(form) {
  const { t } = useTranslation();
  const session = useSession();
  const toaster = useToaster();

  function updateList(name, getNextList) {
    form.setValue(name, getNextList(form.getValues(name)), { shouldDirty: true });
    form.clearErrors('attachments');
  }

  async function attachFiles(pickFiles) {
    try {
      const { attachments, oversizedNames } = await importPickedFiles(session, await pickFiles());
      updateList('attachments', (existing) => [...existing, ...attachments]);
      if (oversizedNames.length === 0) return;
      const message = t('composer.attachments.tooLarge', { fileNames: oversizedNames.join(', ') });
      toaster.show({ tone: 'red', message });
    } catch (error) {
      toaster.showError(error);
    }
  }

  function removeAttachment({ id, isForwarded }) {
    if (isForwarded) {
      updateList('omittedAttachmentIds', (omittedIds) => [...omittedIds, id]);
      return;
    }
    updateList('attachments', (existing) => existing.filter((attachment) => attachment.id !== id));
    deleteUnusedFiles(session, [id]).catch(console.warn);
  }

  return {
    attachFiles,
    removeAttachment,
    includeOmitted: () => updateList('omittedAttachmentIds', () => []),
  };
}
