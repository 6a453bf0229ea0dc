import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../components';
import { useServices } from '../../context/services';
import { useToaster } from '../../context/ToastProvider';
import { pickDocuments, pickPhotos } from '../../services/attachments/pickers';
import { CameraSheet } from './CameraSheet';
import { useAttachments } from './useAttachments';

export function AttachButton({ form }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const toaster = useToaster();
  const { attachFiles } = useAttachments(form);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  if (!media) {
    return (
      <IconButton
        variant="plain"
        color="textMuted"
        icon="attach"
        label={t('composer.attachments.unavailable')}
        onPress={() => toaster.show({ tone: 'blue', message: t('composer.attachments.unavailable') })}
      />
    );
  }

  const sources = [
    {
      icon: 'camera',
      tone: 'blue',
      label: t('composer.attachments.camera'),
      onPress: () => setOpenSheet('camera'),
    },
    {
      icon: 'images',
      tone: 'green',
      label: t('composer.attachments.photos'),
      onPress: () => attachFiles(pickPhotos),
    },
    {
      icon: 'folder',
      tone: 'amber',
      label: t('composer.attachments.files'),
      hint: t('composer.attachments.limit'),
      onPress: () => attachFiles(pickDocuments),
    },
  ];
  return (
    <>
      <IconButton
        icon="attach"
        label={t('composer.attachments.add')}
        onPress={() => setOpenSheet('sources')}
      />
      {openSheet === 'sources' && (
        <ActionSheet title={t('composer.attachments.add')} actions={sources} onClose={closeSheet} />
      )}
      {openSheet === 'camera' && <CameraSheet onCapture={attachFiles} onClose={closeSheet} />}
    </>
  );
}
