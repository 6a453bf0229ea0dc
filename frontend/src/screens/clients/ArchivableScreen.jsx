import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuButton, Notice, Screen } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useUndoableCommand } from '../../hooks/useUndoableCommand';

/** The frame of a client's or contact's detail: its name, its Edit and Archive menu, and Restore. */
export function ArchivableScreen({ record, subtitle, editPath, archiveCommand, archiveHint, children }) {
  const { t } = useTranslation();
  const canEdit = usePermission('desk.work');
  const submitWithUndo = useUndoableCommand(archiveCommand);
  const { id, name, archived } = record;
  const archiveAction = {
    label: t(archived ? 'clients.restore' : 'clients.archive'),
    onPress: () =>
      submitWithUndo({
        input: { id, archived: !archived },
        undoInput: { id, archived },
        message: t(archived ? 'clients.restoredToast' : 'clients.archivedToast', { name }),
      }),
  };
  const menuActions = [
    { icon: 'create', label: t('common.edit'), onPress: () => router.push(editPath) },
    { ...archiveAction, icon: 'archive', tone: 'amber', hint: archived ? null : archiveHint },
  ];

  return (
    <Screen
      title={name}
      subtitle={subtitle}
      actions={canEdit && <MenuButton title={name} actions={menuActions} />}
    >
      {archived && (
        <Notice
          tone="amber"
          icon="archive"
          message={t('clients.archivedNotice', { name })}
          actions={canEdit ? [archiveAction] : []}
        />
      )}
      {children}
    </Screen>
  );
}
