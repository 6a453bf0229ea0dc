import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconTile, Row, Spinner, Text } from '../../components';

export function SummaryContent({ icon, tone, label, hint, children }) {
  return (
    <Row gap={12} grow>
      <IconTile name={icon} tone={tone} size={44} />
      <Row grow wrap gap={0} style={styles.content}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="small" color="textMuted" numberOfLines={3}>
            {hint}
          </Text>
        </View>
        {children}
      </Row>
    </Row>
  );
}

/** A Home card that opens `path`. It shows `figure` and `hint` once the `status` of its query is `ready`. */
export function SummaryCard({ path, status = 'ready', figure, hint, ...summaryProps }) {
  const { t } = useTranslation();
  const isReady = status === 'ready';
  return (
    <Card onPress={() => router.navigate(path)} style={styles.card}>
      <Row>
        <SummaryContent {...summaryProps} hint={isReady ? hint : t(`home.statuses.${status}`)}>
          {isReady && figure !== undefined && <Text variant="figure">{figure}</Text>}
          {status === 'loading' && <Spinner aria-label={t('common.loading')} />}
        </SummaryContent>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  content: { columnGap: 12 },
  // With large text, the figure wraps to its own line instead of squeezing the label.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
