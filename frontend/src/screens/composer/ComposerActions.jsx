import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, OptionSheet } from '../../components';
import { useDialogs } from '../../context/DialogProvider';
import { useSession } from '../../context/session';
import { deleteUnusedFiles } from '../../services/attachments/attachmentFiles';
import { hasDraftContent } from '../../services/replyDrafts';
import { navigateBack } from '../../utils/navigation';
import { COMPOSER_MODES, ICONS_BY_MODE } from './composerModes';

export function ModeButton({ mode, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = COMPOSER_MODES.map((value) => ({
    value,
    label: t(`composer.modes.${value}`),
    icon: ICONS_BY_MODE[value],
  }));
  return (
    <>
      <IconButton icon="swap-horizontal" label={t('composer.changeMode')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('composer.changeMode')}
          options={options}
          value={mode}
          onSelect={(nextMode) => nextMode !== mode && onChange(nextMode)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DiscardButton({ form, onDiscard }) {
  const { t } = useTranslation();
  const session = useSession();
  const dialogs = useDialogs();

  async function handlePress() {
    const draft = form.getValues();
    const prompt = {
      title: t('composer.discardTitle'),
      message: t('composer.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (hasDraftContent(draft) && !(await dialogs.confirm(prompt))) return;
    onDiscard();
    navigateBack();
    const fileIds = draft.attachments.map(({ id }) => id);
    deleteUnusedFiles(session, fileIds).catch(console.warn);
  }

  return <IconButton icon="trash-outline" label={t('composer.discardDraft')} onPress={handlePress} />;
}
