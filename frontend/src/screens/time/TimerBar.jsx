import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, Touchable } from '../../components';
import { GUTTER, TOUCH_TARGET } from '../../config/theme';
import { defineStyles } from '../../context/theme';
import { ElapsedTime } from './ElapsedTime';
import { formatTicketTitle } from './timeFormat';
import { useTimer } from './useTimer';

const TEXT_PROPS = { color: 'green', maxFontSizeMultiplier: 1.4 };

/** The running timer, under the title bar of every screen. */
export function TimerBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { running, stop } = useTimer();
  // Every mounted screen has a bar, and only the one in front needs to tick.
  const isFocused = useIsFocused();
  if (!running) return null;

  const title = formatTicketTitle(running);
  return (
    <Row gap={0} style={styles.bar}>
      <Touchable
        aria-label={t('time.timer.runningOn', { title })}
        onPress={() => router.navigate(`/tickets/${running.ticketId}`)}
        style={[styles.target, styles.summary]}
      >
        <Icon name="stopwatch" size={18} color="green" />
        {isFocused && <ElapsedTime {...TEXT_PROPS} startedAt={running.startedAt} variant="bodyStrong" />}
        <Text {...TEXT_PROPS} variant="small" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      </Touchable>
      <Touchable onPress={stop} style={styles.target}>
        <Icon name="stop-circle" size={20} color="green" />
        <Text {...TEXT_PROPS} variant="bodyStrong">
          {t('time.timer.stop')}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  bar: { backgroundColor: tones.green.fill },
  target: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
  },
  summary: { flex: 1, gap: 8, paddingRight: 0 },
  title: { flex: 1 },
}));
