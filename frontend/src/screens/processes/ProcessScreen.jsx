import { processCommands } from '@rovedesk/backend/domain/commands/checklists.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  StateScreen,
  Text,
} from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { navigateBack } from '../../utils/navigation';
import { TargetSheet } from './StartChecklistSheets';
import { useDeleteAction } from './useDeleteAction';

export function ProcessDetail({ id: processId, onDeleted }) {
  const { t } = useTranslation();
  const canWork = usePermission('desk.work');
  const [isStarting, setIsStarting] = useState(false);
  const result = useRecord(`processes/${processId}`);
  const confirmDelete = useDeleteAction({
    command: processCommands.delete,
    message: t('operations.processes.deleteMessage'),
    onDeleted,
  });
  const template = result.record;
  if (!template) return <StateScreen title={t('operations.processes.itemTitle')} result={result} />;

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('operations.processes.edit')}
        onPress={() => router.push(`/process/${processId}/edit`)}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('operations.processes.delete')}
        onPress={() => confirmDelete(template.title, { processId })}
      />
    </>
  );
  return (
    <Screen
      title={t('operations.processes.itemTitle')}
      subtitle={t('operations.processes.stepCount', { count: template.steps.length })}
      actions={canWork && actions}
      footer={
        canWork && (
          <Button icon="play" label={t('operations.checklists.start')} onPress={() => setIsStarting(true)} />
        )
      }
    >
      <Card gap={4}>
        <Text variant="heading">{template.title}</Text>
        {Boolean(template.description) && <Text color="textSecondary">{template.description}</Text>}
      </Card>
      <RowGroup title={t('operations.processes.steps')}>
        {template.steps.map(({ text }, index) => (
          <ListRow
            key={index}
            leading={<Badge tone="primary" label={String(index + 1)} />}
            label={text}
            labelLines={0}
          />
        ))}
      </RowGroup>
      {isStarting && <TargetSheet template={template} onClose={() => setIsStarting(false)} />}
    </Screen>
  );
}

export function ProcessScreen() {
  return <ProcessDetail id={useLocalSearchParams().id} onDeleted={navigateBack} />;
}
