import { queryVaultAccess } from '@rovedesk/backend/domain/queries/vault.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  OptionPill,
  RecordList,
  RoleGate,
  Row,
  Screen,
  ToolbarItem,
} from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { useCachedRecord } from '../../hooks/useRecord';
import { useTeam } from '../../hooks/useTeam';
import { formatDateTime } from '../../utils/format';

const APPEARANCE_BY_ACTION = {
  reveal: { icon: 'eye', tone: 'amber' },
  copy: { icon: 'copy', tone: 'blue' },
  create: { icon: 'add', tone: 'green' },
  update: { icon: 'create', tone: 'purple' },
  delete: { icon: 'trash', tone: 'red' },
};

export function AccessLogScreen() {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams();
  const entry = useCachedRecord(entryId && `vaultEntries/${entryId}`);
  const { activeMembers, getMemberName } = useTeam();
  const [memberId, setMemberId] = useState(null);
  const result = useQuery(queryVaultAccess({ entryId, memberId }));
  // Ids from the log bring in removed members, whose access is what an offboarding review needs.
  const memberIds = new Set([
    ...activeMembers.map(({ id }) => id),
    ...result.records.map((access) => access.memberId),
  ]);
  const getMemberLabel = (id) => (id ? getMemberName(id) : t('vault.log.everyone'));

  function renderRow(access) {
    return (
      <ListCard>
        <ListRow
          {...APPEARANCE_BY_ACTION[access.action]}
          label={t(`vault.log.actions.${access.action}`, {
            context: access.field,
            name: getMemberName(access.memberId),
            title: access.entryTitle,
          })}
          labelLines={3}
          hint={`${access.clientName ?? t('vault.internal')} · ${formatDateTime(access.createdAt)}`}
        />
      </ListCard>
    );
  }

  return (
    <RoleGate permission="workspace.manage" title={t('vault.log.title')}>
      <Screen
        isScrollable={false}
        title={t('vault.log.title')}
        subtitle={entry?.title ?? t('vault.log.hint')}
        toolbar={
          <ToolbarItem>
            <Row>
              <OptionPill
                icon="person-outline"
                label={getMemberLabel(memberId)}
                isSelected={Boolean(memberId)}
                title={t('vault.log.member')}
                options={[null, ...memberIds].map((id) => ({ value: id, label: getMemberLabel(id) }))}
                value={memberId}
                onSelect={setMemberId}
              />
            </Row>
          </ToolbarItem>
        }
      >
        <RecordList
          result={result}
          renderRow={renderRow}
          empty={{
            icon: 'list-outline',
            title: t('vault.log.emptyTitle'),
            message: t('vault.log.emptyMessage'),
          }}
        />
      </Screen>
    </RoleGate>
  );
}
