import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, IconTile, Row, Text } from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTeam } from '../../hooks/useTeam';
import { formatListTime } from '../../utils/format';
import { HighlightedText } from './HighlightedText';
import { getInactiveLabel, RESULT_TYPES } from './resultTypes';

export function ResultRow({ type, record, match, queryText, isSelected, onPress }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  const { icon, tone, titleField, getDetail } = RESULT_TYPES[type];
  const highlight = { text: queryText };
  const detail = getDetail(record);
  const inactiveLabel = getInactiveLabel(record);
  const author = match.authorId ? getMemberName(match.authorId) : match.authorName;
  const isLargeText = useIsLargeText();
  const time = Boolean(record.lastMessageAt) && (
    <Text variant="caption" color="textMuted" style={styles.time}>
      {formatListTime(record.lastMessageAt)}
    </Text>
  );

  return (
    <Card onPress={onPress} isSelected={isSelected}>
      <Row gap={12} align="flex-start">
        <IconTile name={icon} tone={tone} />
        <Column grow gap={2}>
          <Row align="flex-start">
            <Text variant="bodyStrong" numberOfLines={isLargeText ? 4 : 2} style={styles.title}>
              <HighlightedText text={record[titleField] || t('search.untitled')} highlight={highlight} />
            </Text>
            {!isLargeText && time}
          </Row>
          <Row>
            {Boolean(detail) && (
              <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.detail}>
                <HighlightedText text={detail} highlight={highlight} />
              </Text>
            )}
            {inactiveLabel && <Badge label={inactiveLabel} />}
          </Row>
          {isLargeText && time}
          {match.field !== titleField && (
            <Text variant="small" color="textSecondary" numberOfLines={3} style={styles.snippet}>
              <Text variant="smallStrong">{t(`search.fields.${match.field}`, { author })}: </Text>
              <HighlightedText text={match.snippet} matching={match.matching} highlight={highlight} />
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  time: { marginTop: 3 },
  detail: { flexShrink: 1 },
  snippet: { marginTop: 4 },
});
