import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, RecordList, RowGroup, Screen } from '../../components';
import { useToaster } from '../../context/ToastProvider';
import { useCommands } from '../../hooks/useCommands';
import { usePrefs } from '../../hooks/useMember';
import { buildUndoAction } from '../../utils/prompts';

export function ImageSendersScreen() {
  const { t } = useTranslation();
  const { imageSenders } = usePrefs();
  const { updatePrefs } = useCommands();
  const toaster = useToaster();
  const records = [...imageSenders].sort().map((address) => ({ id: address }));

  async function removeSender(address) {
    const { ok } = await updatePrefs({ imageSenders: imageSenders.filter((sender) => sender !== address) });
    const undoAction = buildUndoAction(() => updatePrefs({ imageSenders }));
    if (ok) toaster.show({ message: t('settings.senderRemoved'), actions: [undoAction] });
  }

  return (
    <Screen
      title={t('settings.imageSenders')}
      subtitle={t('settings.imageSenderCount', { count: records.length })}
      isScrollable={false}
    >
      <RecordList
        result={{ status: 'ready', records }}
        renderRow={({ id: address }) => (
          <RowGroup>
            <ListRow
              icon="image"
              tone="green"
              label={address}
              trailing={
                <IconButton
                  variant="plain"
                  icon="remove-circle"
                  color="red"
                  label={t('settings.removeItem', { label: address })}
                  onPress={() => removeSender(address)}
                />
              }
            />
          </RowGroup>
        )}
        empty={{
          icon: 'image-outline',
          title: t('settings.noSendersTitle'),
          message: t('settings.noSendersMessage'),
        }}
      />
    </Screen>
  );
}
