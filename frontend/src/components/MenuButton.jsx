import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

/** A title-bar button that opens an ActionSheet of `actions`. */
export function MenuButton({ title, actions }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
