import { MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, Icon, Pill, Row, Screen, Text } from '../../components';
import { LIST_GAP } from '../../config/theme';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { formatDate } from '../../utils/format';
import { SuppressionNotice } from '../alerts/SuppressionNotice';
import { AVAILABILITY_ICONS, AvailabilitySheet } from '../settings/AvailabilitySheet';
import { getHomeCards } from './homeCards';
import { HomeHeader } from './HomeHeader';

function Greeting() {
  const { t } = useTranslation();
  const member = useMember();
  const now = useNow(MINUTE_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const statusLabel = t(`availability.${member.status}`);

  return (
    <Row wrap justify="space-between">
      <Column style={styles.greeting}>
        <Text variant="title" numberOfLines={2}>
          {t('home.greeting', { name: member.name.split(' ')[0] })}
        </Text>
        <Text variant="small" color="textMuted">
          {formatDate(now, 'day')}
        </Text>
      </Column>
      <Pill
        icon={AVAILABILITY_ICONS[member.status]}
        label={statusLabel}
        aria-label={`${t('settings.availability')}: ${statusLabel}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AvailabilitySheet onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const cards = getHomeCards(useMember());
  const cellStyle = useIsTablet() ? styles.halfWidthCell : styles.fullWidthCell;
  return (
    <Screen isWide header={<HomeHeader />}>
      <Greeting />
      <Column gap={LIST_GAP}>
        <Card gap={10} onPress={() => router.navigate('/search')} style={styles.searchBar}>
          <Icon name="search" color="textMuted" />
          <Text color="textMuted" numberOfLines={1} style={styles.searchLabel}>
            {t('home.search')}
          </Text>
        </Card>
        <SuppressionNotice />
        <Row wrap gap={LIST_GAP} align="stretch">
          {cards.map(({ id, Component }) => (
            <View key={id} style={cellStyle}>
              <Component />
            </View>
          ))}
        </Row>
        <Button
          variant="text"
          icon="swap-vertical"
          label={t('home.arrange')}
          onPress={() => router.push('/preferences/order/homeOrder')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { flexShrink: 1 },
  fullWidthCell: { width: '100%' },
  halfWidthCell: { flexGrow: 1, flexBasis: '45%' },
  searchBar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12, borderRadius: 12 },
  searchLabel: { flex: 1 },
});
