import { radarCommands } from '@rovedesk/backend/domain/commands/radar.js';
import { DAY_MS, HOUR_MS } from '@rovedesk/backend/domain/dates.js';
import { getRadarTitle, MAX_MUTE_MS } from '@rovedesk/backend/domain/radar.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, OptionSheet, Row } from '../../components';
import { useToaster } from '../../context/ToastProvider';
import { useCommands } from '../../hooks/useCommands';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { buildUndoAction } from '../../utils/prompts';

const MUTE_DURATIONS_MS = { hour: HOUR_MS, fourHours: 4 * HOUR_MS, day: DAY_MS, week: MAX_MUTE_MS };

const STATUSES_BY_ACTION = {
  acknowledge: 'acknowledged',
  resolve: 'resolved',
  unmute: 'open',
  reopen: 'open',
};
const ACTIONS_BY_STATUS = {
  open: ['acknowledge', 'mute', 'resolve'],
  acknowledged: ['mute', 'resolve'],
  muted: ['unmute', 'resolve'],
  resolved: ['reopen'],
};

export function RadarStatusButtons({ item }) {
  const { t } = useTranslation();
  const { submit } = useCommands();
  const toaster = useToaster();
  const [isMuteSheetOpen, setIsMuteSheetOpen] = useState(false);
  const title = getRadarTitle(item);

  function submitStatus(status, mutedUntil) {
    const input = { itemId: item.id, firstSeenAt: item.firstSeenAt, status, mutedUntil };
    return submit(radarCommands.setStatus, input, {
      summary: t('operations.radar.statusSummary', { title }),
    });
  }

  async function changeStatus(status, mutedUntil = null) {
    const { ok } = await submitStatus(status, mutedUntil);
    const undoAction = buildUndoAction(() => submitStatus(item.status, item.mutedUntil));
    if (ok) toaster.show({ message: t(`operations.radar.outcomes.${status}`), actions: [undoAction] });
  }

  const handleAction = useDoubleTapGuard((action) => {
    if (action === 'mute') setIsMuteSheetOpen(true);
    else changeStatus(STATUSES_BY_ACTION[action]);
  });

  return (
    <>
      <Row wrap>
        {ACTIONS_BY_STATUS[item.status].map((action) => (
          <Button
            key={action}
            variant="secondary"
            label={t(`operations.radar.actions.${action}`)}
            onPress={() => handleAction(action)}
            style={styles.action}
          />
        ))}
      </Row>
      {isMuteSheetOpen && (
        <OptionSheet
          title={t('operations.radar.muteTitle')}
          options={Object.entries(MUTE_DURATIONS_MS).map(([name, value]) => ({
            value,
            icon: 'notifications-off',
            tone: 'grey',
            label: t(`operations.radar.durations.${name}`),
          }))}
          onSelect={(durationMs) => changeStatus('muted', Date.now() + durationMs)}
          onClose={() => setIsMuteSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
