import { countDaysBetween } from '@rovedesk/backend/domain/dates.js';
import { fromCents } from '@rovedesk/backend/domain/money.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, IconTile, Row, Text } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { formatDate, formatMoney } from '../../utils/format';

export const RENEWAL_TYPES = {
  contract: { icon: 'document-text', tone: 'primary', dotColor: 'primary' },
  warranty: { icon: 'hardware-chip', tone: 'accent', dotColor: 'accent' },
};

const IMMINENT_DAY_COUNT = 30;

function CountdownBadge({ dayCount }) {
  const { t } = useTranslation();
  if (dayCount < 0) return <Badge tone="red" label={t('renewals.daysAgo', { count: -dayCount })} />;
  return (
    <Badge
      tone={dayCount <= IMMINENT_DAY_COUNT ? 'amber' : 'grey'}
      label={t('renewals.inDays', { count: dayCount })}
    />
  );
}

export function RenewalRow({ item, today }) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const { icon, tone } = RENEWAL_TYPES[item.type];
  return (
    <Card onPress={() => router.push(item.path)}>
      <Row gap={12}>
        <IconTile size={40} name={icon} tone={tone} />
        <Column grow gap={3}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {item.clientName}
            {item.valueCents !== null && (
              <Text variant="smallStrong"> · {formatMoney(fromCents(item.valueCents), currency)}</Text>
            )}
          </Text>
          <Row wrap gap={6}>
            <CountdownBadge dayCount={countDaysBetween(today, item.date)} />
            <Text variant="caption" color="textMuted">
              {t(`renewals.types.${item.type}.date`, { date: formatDate(item.date, 'short') })}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
