import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Row, Text } from '../../components';
import { formatListTime, joinParts } from '../../utils/format';
import { ChecklistProgress } from './ChecklistProgress';

function CardFrame({ icon, tone, title, hint, isSelected, onPress, children }) {
  return (
    <Card gap={10} onPress={onPress} isSelected={isSelected}>
      <Row gap={12}>
        <IconTile name={icon} tone={tone} size={40} />
        <Column grow>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {hint}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

/** Calls `onPress(checklistId)`. */
export const ChecklistCard = memo(function ChecklistCard({ record: checklist, isSelected, onPress }) {
  const { id, title, status, ticketNumber, clientName, createdAt } = checklist;
  return (
    <CardFrame
      icon={status === 'complete' ? 'checkmark-done' : 'checkbox'}
      tone={status === 'complete' ? 'green' : 'purple'}
      title={title}
      hint={joinParts([ticketNumber && `#${ticketNumber}`, clientName, formatListTime(createdAt)])}
      isSelected={isSelected}
      onPress={() => onPress(id)}
    >
      <ChecklistProgress checklist={checklist} />
    </CardFrame>
  );
});

/** Calls `onPress(processId)`. */
export const ProcessCard = memo(function ProcessCard({ record: template, isSelected, onPress }) {
  const { t } = useTranslation();
  const stepCount = t('operations.processes.stepCount', { count: template.steps.length });
  return (
    <CardFrame
      icon="list"
      tone="blue"
      title={template.title}
      hint={joinParts([stepCount, template.description])}
      isSelected={isSelected}
      onPress={() => onPress(template.id)}
    />
  );
});
