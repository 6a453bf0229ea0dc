import { countTickedItems } from '@rovedesk/backend/domain/checklists.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '../../components';
import { defineStyles } from '../../context/theme';

export function getProgressValues(checklist) {
  return { tickedCount: countTickedItems(checklist), itemCount: checklist.items.length };
}

export function ChecklistProgress({ checklist }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = getProgressValues(checklist);
  const fraction = progress.tickedCount / progress.itemCount;
  return (
    <Row gap={10}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, fraction === 1 && styles.completeFill, { width: `${fraction * 100}%` }]} />
      </View>
      <Text variant="captionStrong" color={fraction === 1 ? 'green' : 'textSecondary'}>
        {t('operations.checklists.progress', progress)}
      </Text>
    </Row>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  track: { flex: 1, height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: 3, backgroundColor: colors.accent },
  completeFill: { backgroundColor: tones.green.text },
}));
