import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState, ListRow, RowGroup } from '../../components';
import { GUTTER } from '../../config/theme';

export function RecentSearches({ texts, onSelect, onClear }) {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {texts.length === 0 ? (
        <EmptyState icon="search" title={t('search.startTitle')} message={t('search.startMessage')} />
      ) : (
        <RowGroup
          title={t('search.recent')}
          action={<Button variant="text" label={t('common.clear')} onPress={onClear} />}
        >
          {texts.map((text) => (
            <ListRow
              key={text}
              icon="time-outline"
              tone="grey"
              label={text}
              labelLines={1}
              onPress={() => onSelect(text)}
            />
          ))}
        </RowGroup>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER } });
