import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Row, Text } from '../../components';
import { GUTTER } from '../../config/theme';

/** The position among a ticket's search matches, with previous and next. `highlight` is from useTicketMatches. */
export function MatchBar({ highlight }) {
  const { t } = useTranslation();
  const { text, activeIndex, matchCount, isLoading, showNext, showPrevious, close } = highlight;
  const emptyLabel = t(isLoading ? 'common.loading' : 'common.noMatches');
  const arrowProps = { variant: 'plain', color: 'text', disabled: matchCount === 0 };

  return (
    <Row gap={0} style={styles.bar}>
      <Icon name="search" size={16} color="accent" />
      <Text variant="smallStrong" numberOfLines={1} style={styles.query}>
        {text}
      </Text>
      <Text aria-live="polite" variant="small" color="textSecondary" style={styles.position}>
        {matchCount > 0
          ? t('search.matchPosition', { position: activeIndex + 1, total: matchCount })
          : emptyLabel}
      </Text>
      <IconButton
        {...arrowProps}
        icon="chevron-up"
        label={t('search.previousMatch')}
        onPress={showPrevious}
      />
      <IconButton {...arrowProps} icon="chevron-down" label={t('search.nextMatch')} onPress={showNext} />
      <IconButton variant="plain" icon="close" label={t('search.closeMatches')} onPress={close} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: GUTTER, paddingRight: 4 },
  query: { flex: 1, marginHorizontal: 8 },
  position: { marginRight: 4, fontVariant: ['tabular-nums'] },
});
