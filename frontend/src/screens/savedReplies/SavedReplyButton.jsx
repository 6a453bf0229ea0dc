import { buildPreview } from '@rovedesk/backend/domain/messages.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, OptionSheet, Sheet } from '../../components';
import { useSavedReplies } from './useSavedReplies';

function SavedReplySheet({ fillBody, onSelect, onClose }) {
  const { t } = useTranslation();
  const { records, status } = useSavedReplies();

  function openEditor() {
    onClose();
    router.push('/saved-reply/new');
  }

  const sheetProps = {
    title: t('sections.savedReplies'),
    footer: (
      <Button variant="secondary" icon="add" label={t('composer.savedReplies.new')} onPress={openEditor} />
    ),
    onClose,
  };
  if (status === 'ready' && records.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          icon="chatbox-ellipses-outline"
          title={t('composer.savedReplies.emptyTitle')}
          message={t('composer.savedReplies.emptyMessage')}
        />
      </Sheet>
    );
  }

  const options = records.map(({ id, title, body, ownerId }) => ({
    value: id,
    label: title,
    hint: buildPreview(fillBody(body)),
    icon: ownerId ? 'person' : 'people',
    tone: ownerId ? 'purple' : 'blue',
  }));
  const handleSelect = (replyId) => onSelect(fillBody(records.find(({ id }) => id === replyId).body));
  return <OptionSheet {...sheetProps} options={options} status={status} onSelect={handleSelect} />;
}

/** Opens the saved replies. `fillBody(body)` fills placeholders, and `onSelect` receives the filled text. */
export function SavedReplyButton(props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="chatbox-ellipses-outline"
        label={t('composer.savedReplies.insert')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SavedReplySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
