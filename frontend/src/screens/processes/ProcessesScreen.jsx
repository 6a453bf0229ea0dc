import { queryChecklists, queryProcesses } from '@rovedesk/backend/domain/queries/checklists.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useSplitSelection } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { DirectoryScreen } from '../directory/DirectoryScreen';
import { ChecklistDetail } from './ChecklistScreen';
import { ChecklistCard, ProcessCard } from './ProcessCards';
import { ProcessDetail } from './ProcessScreen';
import { TargetSheet, TemplateSheet } from './StartChecklistSheets';

const CHECKLIST_VIEW = { detailPath: '/checklists', RowCard: ChecklistCard, Detail: ChecklistDetail };
const VIEWS = {
  active: { ...CHECKLIST_VIEW, query: queryChecklists({ status: 'active' }) },
  complete: { ...CHECKLIST_VIEW, query: queryChecklists({ status: 'complete' }) },
  templates: { detailPath: '/process', RowCard: ProcessCard, Detail: ProcessDetail, query: queryProcesses() },
};

export function ProcessesScreen() {
  const { t } = useTranslation();
  const canWork = usePermission('desk.work');
  const [view, setView] = useState('active');
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  const [chosenTemplate, setChosenTemplate] = useState(null);
  const { detailPath, RowCard, Detail, query } = VIEWS[view];
  const { selectedId, openRecord, clearSelection } = useSplitSelection(detailPath);
  const result = useQuery(query);
  const addAction =
    view === 'templates'
      ? { label: t('operations.processes.new'), onPress: () => router.push('/process/new') }
      : { label: t('operations.checklists.start'), onPress: () => setIsTemplateSheetOpen(true) };
  const viewOptions = Object.keys(VIEWS).map((value) => ({
    value,
    label: t(`operations.processes.views.${value}.label`),
  }));
  const empty = {
    title: t(`operations.processes.views.${view}.emptyTitle`),
    message: t(`operations.processes.views.${view}.emptyMessage`, { context: canWork ? null : 'readOnly' }),
    action: canWork && addAction,
  };

  function renderRow(record) {
    return <RowCard record={record} isSelected={record.id === selectedId} onPress={openRecord} />;
  }

  function changeView(nextView) {
    clearSelection();
    setView(nextView);
  }

  return (
    <DirectoryScreen
      icon="checkbox-outline"
      title={t('sections.processes')}
      subtitle={t('sectionHints.processes')}
      actions={canWork && <IconButton variant="primary" icon="add" {...addAction} />}
      pills={{ label: t('sections.processes'), options: viewOptions, value: view, onChange: changeView }}
      list={{ result, renderRow, empty }}
      detail={selectedId && <Detail key={selectedId} id={selectedId} onDeleted={clearSelection} />}
      placeholderMessage={t('operations.processes.placeholderMessage')}
    >
      {isTemplateSheetOpen && (
        <TemplateSheet onSelect={setChosenTemplate} onClose={() => setIsTemplateSheetOpen(false)} />
      )}
      {chosenTemplate && <TargetSheet template={chosenTemplate} onClose={() => setChosenTemplate(null)} />}
    </DirectoryScreen>
  );
}
