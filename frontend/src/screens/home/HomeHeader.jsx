import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark, Column, IconButton, Row, Text } from '../../components';
import { GUTTER } from '../../config/theme';
import { useScreenFrame } from '../../context/screenFrame';
import { defineStyles } from '../../context/theme';
import { useWorkspace } from '../../hooks/useMember';
import { navigateBack } from '../../utils/navigation';
import { useUnreadAlerts } from '../alerts/useUnreadAlerts';

export function HomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { hasBackButton } = useScreenFrame();
  const workspace = useWorkspace();
  const unreadCount = useUnreadAlerts().records.length;

  return (
    <Row gap={12} style={[styles.header, { paddingTop: insets.top + 10 }]}>
      {isFocused && <StatusBar style="light" />}
      {hasBackButton ? (
        <IconButton variant="header" icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
      ) : (
        <BrandMark size={40} />
      )}
      <Column grow>
        <Text role="heading" variant="title" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {t('common.appName')}
        </Text>
        <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
          {workspace.name}
        </Text>
      </Column>
      <IconButton
        variant="header"
        icon="notifications-outline"
        label={t('home.bell', { count: unreadCount })}
        count={unreadCount}
        onPress={() => router.navigate('/alerts')}
      />
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: {
    paddingHorizontal: GUTTER,
    paddingBottom: 10,
    borderBottomWidth: 3,
    borderBottomColor: colors.accent,
    backgroundColor: colors.header,
  },
}));
