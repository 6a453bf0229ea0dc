import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Badge, Icon, Row, Text, Touchable } from '../../components';
import { GUTTER, TOUCH_TARGET } from '../../config/theme';
import { useAppTheme } from '../../context/theme';
import { useWorkspace } from '../../hooks/useMember';
import { useTeam } from '../../hooks/useTeam';
import { SlaBadge } from './SlaBadge';
import { formatStatus, getTicketTags, PRIORITY_APPEARANCE, STATUS_APPEARANCE } from './ticketLabels';

const FieldChip = memo(function FieldChip({ field, value, shortValue = value, tone, onEdit }) {
  const { t } = useTranslation();
  const { fill } = useAppTheme().tones[tone];
  const chip = (
    <Row gap={2} style={[styles.chip, { backgroundColor: fill }]}>
      <Text variant="smallStrong" color={tone}>
        {shortValue}
      </Text>
      {onEdit && <Icon name="chevron-down" size={12} color={tone} />}
    </Row>
  );
  if (!onEdit) return chip;

  const label = t('ticket.fieldValue', { field: t(`ticket.fields.${field}`), value });
  return (
    <Touchable aria-label={label} onPress={() => onEdit(field)} style={styles.target}>
      {chip}
    </Touchable>
  );
});

/** One line of status, priority, assignee, deadline and tags. Without `onEdit(field)` it is read-only. */
export function TicketChips({ ticket, onEdit }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { getMember, getMemberName } = useTeam();
  const unassignedLabel = t(onEdit ? 'ticket.actions.assign' : 'ticket.unassigned');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <FieldChip
        field="status"
        value={formatStatus(ticket)}
        tone={STATUS_APPEARANCE[ticket.status].tone}
        onEdit={onEdit}
      />
      <FieldChip
        field="priority"
        value={t(`ticket.priorities.${ticket.priority}`)}
        tone={PRIORITY_APPEARANCE[ticket.priority].tone}
        onEdit={onEdit}
      />
      <FieldChip
        field="assignee"
        value={ticket.assigneeId ? getMemberName(ticket.assigneeId) : t('ticket.unassigned')}
        shortValue={ticket.assigneeId ? getMember(ticket.assigneeId)?.name.split(' ')[0] : unassignedLabel}
        tone={ticket.assigneeId ? 'primary' : 'grey'}
        onEdit={onEdit}
      />
      <SlaBadge ticket={ticket} />
      {getTicketTags(ticket, workspace).map(({ id, name, tone }) => (
        <Badge key={id} icon="pricetag" tone={tone} label={name} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { minHeight: TOUCH_TARGET, alignItems: 'center', gap: 4, paddingHorizontal: GUTTER },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: { paddingHorizontal: 7, paddingVertical: 5, borderRadius: 8 },
});
