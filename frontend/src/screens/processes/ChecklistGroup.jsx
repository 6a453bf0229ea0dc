import { queryChecklists } from '@rovedesk/backend/domain/queries/checklists.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { getProgressValues } from './ChecklistProgress';
import { TemplateSheet } from './StartChecklistSheets';
import { useStartChecklist } from './useStartChecklist';

/** The checklists of `ticketId`, or else of `clientId`. */
export function ChecklistGroup({ ticketId, clientId }) {
  const { t } = useTranslation();
  const canWork = usePermission('desk.work');
  const startChecklist = useStartChecklist();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const target = ticketId ? { ticketId } : { clientId };
  const { records, hasMore, loadMore } = useQuery(queryChecklists(target));
  if (records.length === 0 && !canWork) return null;

  return (
    <>
      <RowGroup title={t('operations.checklists.title')}>
        {records.map((checklist) => (
          <ListRow
            key={checklist.id}
            icon="checkbox"
            tone={checklist.status === 'complete' ? 'green' : 'purple'}
            label={checklist.title}
            hint={t('operations.checklists.progress', getProgressValues(checklist))}
            onPress={() => router.push(`/checklists/${checklist.id}`)}
          />
        ))}
        {hasMore && (
          <ListRow label={t('operations.checklists.showOlder')} trailing={null} onPress={loadMore} />
        )}
        {canWork && (
          <ListRow
            icon="add"
            label={t('operations.checklists.start')}
            trailing={null}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <TemplateSheet
          onSelect={(template) => startChecklist(template, target)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
