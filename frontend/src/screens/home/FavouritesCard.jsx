import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconTile, Row, Text, Touchable } from '../../components';
import { resolveSections } from '../../config/sections';
import { useMember, usePrefs } from '../../hooks/useMember';

export function FavouritesCard() {
  const { t } = useTranslation();
  const sections = resolveSections(useMember(), usePrefs().favourites);
  return (
    <Card gap={0} style={styles.card}>
      <Row justify="space-between">
        <Text role="heading" aria-level={2} variant="bodyStrong">
          {t('home.cards.favourites')}
        </Text>
        <Button
          variant="text"
          label={t('common.edit')}
          aria-label={t('home.editFavourites')}
          onPress={() => router.push('/preferences/order/favourites')}
          style={styles.edit}
        />
      </Row>
      <Row wrap gap={0} align="flex-start">
        {sections.map(({ id, icon, tone, path }) => (
          <Touchable key={id} onPress={() => router.navigate(path)} style={styles.favourite}>
            <IconTile name={icon} tone={tone} size={48} />
            <Text
              variant="captionStrong"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t(`sections.${id}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {sections.length === 0 && (
        <Text variant="small" color="textMuted">
          {t('home.noFavourites')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: 4 },
  edit: { marginRight: -8 },
  favourite: { width: '25%', alignItems: 'center', gap: 6, paddingVertical: 6 },
  label: { textAlign: 'center' },
});
