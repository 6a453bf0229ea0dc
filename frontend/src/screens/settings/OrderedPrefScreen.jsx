import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, Notice, RowGroup, Screen, StateScreen, Text } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMember } from '../../hooks/useMember';
import { ORDERED_PREFS } from './orderedPrefs';
import { ReorderButtons } from './ReorderButtons';

function OrderedPrefEditor({ prefName }) {
  const { t } = useTranslation();
  const member = useMember();
  const { updatePrefs } = useCommands();
  const { maxCount = Infinity, isOrderOnly, listOptions, listSelection } = ORDERED_PREFS[prefName];
  const selection = listSelection(member);
  const selectedIds = selection.map(({ value }) => value);
  const remainingOptions = listOptions(member).filter(({ value }) => !selectedIds.includes(value));
  // A large label does not fit between an icon and three buttons.
  const hasIcons = !useIsLargeText();
  const isFull = selection.length >= maxCount;

  const saveIds = (ids) => updatePrefs({ [prefName]: ids });
  const listIdsWithout = (id) => selectedIds.filter((otherId) => otherId !== id);

  function moveOption(id, newIndex) {
    const otherIds = listIdsWithout(id);
    saveIds([...otherIds.slice(0, newIndex), id, ...otherIds.slice(newIndex)]);
  }

  return (
    <Screen
      title={t(`settings.lists.${prefName}.title`)}
      footer={isFull && <Notice message={t('settings.listFull', { maxCount })} />}
    >
      <Text variant="small" color="textSecondary">
        {t(`settings.lists.${prefName}.message`, { maxCount })}
      </Text>
      <RowGroup title={t('settings.inYourOrder')}>
        {selection.map(({ value: id, icon, ...rowProps }, index) => (
          <ListRow
            key={id}
            {...rowProps}
            icon={hasIcons && icon}
            trailing={
              <ReorderButtons
                label={rowProps.label}
                index={index}
                itemCount={selection.length}
                onMove={(newIndex) => moveOption(id, newIndex)}
                onRemove={isOrderOnly ? null : () => saveIds(listIdsWithout(id))}
              />
            }
          />
        ))}
        {selection.length === 0 && <ListRow label={t('common.none')} hint={t('settings.addHint')} />}
      </RowGroup>
      {remainingOptions.length > 0 && (
        <RowGroup title={t('common.add')}>
          {remainingOptions.map(({ value: id, ...rowProps }) => (
            <ListRow
              key={id}
              {...rowProps}
              aria-label={t('settings.addItem', rowProps)}
              disabled={isFull}
              trailing={<Icon name="add-circle" size={22} color="green" />}
              onPress={() => saveIds([...selectedIds, id])}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

export function OrderedPrefScreen() {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams();
  if (Object.keys(ORDERED_PREFS).includes(name)) return <OrderedPrefEditor prefName={name} />;
  return <StateScreen title={t('settings.customise')} result={{ status: 'missing' }} />;
}
