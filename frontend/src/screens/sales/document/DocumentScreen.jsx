import { getDocumentPath, getReference } from '@rovedesk/backend/domain/salesDocuments.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuButton, Notice, Screen } from '../../../components';
import { useDialogs } from '../../../context/DialogProvider';
import { useCommands } from '../../../hooks/useCommands';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { describeRecord } from '../describeRecord';
import { FooterButtons } from '../FooterButtons';
import { RECORD_TYPES } from '../recordTypes';
import { RelatedRecords } from '../RelatedRecords';
import { RecordSummary } from '../RecordSummary';
import { useHasUnsentChanges } from '../useHasUnsentChanges';
import { DeliveryNotices } from './DeliveryNotices';
import { Timeline } from './Timeline';

/**
 * The screen of a quote, invoice or agreement, with the actions that every draft has. `buttons` and
 * `menuActions` are those of a document that has been sent. `links` go to RelatedRecords.
 */
export function DocumentScreen({
  type,
  record,
  links,
  buttons,
  menuActions,
  isBusy,
  onSend,
  onResend = onSend,
  onDeleted,
  children,
}) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { submit } = useCommands();
  const isOffline = useIsOffline();
  // A title that has to wrap would otherwise break at the reference's hyphen.
  const titleSeparator = useIsLargeText() ? '\n' : ' ';
  const { collection, commands } = RECORD_TYPES[type];
  const routePath = `/${getDocumentPath(type, record.id)}`;
  const isDraft = record.status === 'draft';
  const hasUnsentEdits = useHasUnsentChanges(record.id) && isDraft;

  async function deleteDraft() {
    const prompt = t('sales.prompts.deleteDraft', { returnObjects: true });
    if (!(await dialogs.confirm({ ...prompt, isDestructive: true }))) return;
    const summary = t('sales.document.deleteSummary', { title: record.title });
    if ((await submit(commands.delete, { id: record.id }, { summary })).ok) onDeleted();
  }

  const draftButtons = [
    { label: t('common.edit'), icon: 'pencil', onPress: () => router.push(`${routePath}/edit`) },
    { label: t(`sales.${type}.send`), disabled: hasUnsentEdits || isOffline, onPress: onSend },
  ];
  const footerButtons = isDraft ? draftButtons : buttons.filter(Boolean);
  const allMenuActions = [
    {
      label: t('sales.document.duplicate'),
      icon: 'copy-outline',
      onPress: () => router.push(`/${collection}/new?copyOf=${record.id}`),
    },
    ...menuActions,
    isDraft && {
      label: t('sales.document.deleteDraft'),
      icon: 'trash-outline',
      tone: 'red',
      onPress: deleteDraft,
    },
  ];

  return (
    <Screen
      title={[t(`sales.${type}.name`), getReference(type, record)].filter(Boolean).join(titleSeparator)}
      subtitle={record.clientName}
      actions={
        <>
          <IconButton
            icon="eye-outline"
            label={t('sales.document.preview')}
            disabled={hasUnsentEdits}
            onPress={() => router.push(`${routePath}/pdf`)}
          />
          <MenuButton title={record.title} actions={allMenuActions} />
        </>
      }
      footer={footerButtons.length > 0 && <FooterButtons buttons={footerButtons} isBusy={isBusy} />}
    >
      {isDraft && isOffline && <Notice message={t('sales.document.offline')} />}
      <DeliveryNotices record={record} onResend={onResend} />
      <RecordSummary record={record} {...describeRecord(type, record)} />
      <RelatedRecords record={record} links={links} />
      {children}
      <Timeline events={record.timeline} />
    </Screen>
  );
}
