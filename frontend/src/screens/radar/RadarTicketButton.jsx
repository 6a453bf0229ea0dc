import { radarCommands } from '@rovedesk/backend/domain/commands/radar.js';
import { getRadarTitle } from '@rovedesk/backend/domain/radar.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { createId } from '../../services/ids';

export function RadarTicketButton({ item }) {
  const { t } = useTranslation();
  const { submit } = useCommands();

  async function createTicket() {
    const input = { itemId: item.id, ticketId: createId() };
    const { ok } = await submit(radarCommands.createTicket, input, {
      summary: t('operations.radar.ticketSummary', { title: getRadarTitle(item) }),
    });
    if (ok) router.push(`/tickets/${input.ticketId}`);
  }

  return <Button icon="add" label={t('operations.radar.makeTicket')} onPress={createTicket} />;
}
