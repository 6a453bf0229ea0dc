import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, IconTile, Row, Text } from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatListTime, joinParts } from '../../utils/format';
import { listRadarBadges, SEVERITY_TONES, SOURCE_ICONS } from './radarLabels';

/** A list row that calls `onPress(itemId)`. Without `onPress` it shows the item's text in full. */
export const RadarItemCard = memo(function RadarItemCard({ item, isSelected, onPress }) {
  const rowLineLimit = useIsLargeText() ? 4 : 2;
  const lineLimit = onPress ? rowLineLimit : undefined;
  const location = joinParts([item.assetName, item.clientName]);
  const description = onPress ? location || item.summary : item.summary;

  return (
    <Card gap={12} onPress={onPress && (() => onPress(item.id))} isSelected={isSelected} style={styles.card}>
      <IconTile
        name={SOURCE_ICONS[item.source]}
        tone={item.status === 'open' ? SEVERITY_TONES[item.severity] : 'grey'}
        size={40}
      />
      <Column grow gap={4}>
        <Text variant="bodyStrong" numberOfLines={lineLimit}>
          {item.condition}
        </Text>
        {Boolean(description) && (
          <Text variant="small" color="textSecondary" selectable={!onPress} numberOfLines={lineLimit}>
            {description}
          </Text>
        )}
        <Row wrap gap={6}>
          {listRadarBadges(item).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
          <Text variant="caption" color="textMuted" style={styles.time}>
            {formatListTime(item.firstSeenAt)}
          </Text>
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { flexDirection: 'row' }, time: { marginLeft: 'auto' } });
