import { useTranslation } from 'react-i18next';
import { AVAILABILITY_TONES, Avatar, Badge, Card, Column, Row, Text } from '../../components';
import { formatDate } from '../../utils/format';

/** `absence` is the person's approved leave that covers today, if any. */
export function PersonRow({ person, absence, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <Card isSelected={isSelected} onPress={onPress}>
      <Row gap={12}>
        <Avatar size={44} name={person.name} status={person.status} />
        <Column grow gap={3}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {person.name}
          </Text>
          <Row wrap gap={6}>
            <Badge tone={AVAILABILITY_TONES[person.status]} label={t(`availability.${person.status}`)} />
            <Text variant="small" color="textSecondary">
              {t(`roles.${person.role}`)}
            </Text>
          </Row>
          {absence && (
            <Text variant="caption" color="textMuted">
              {t('hr.people.awayThrough', { date: formatDate(absence.to, 'day') })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
