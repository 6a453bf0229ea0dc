import { queryMembers } from '@rovedesk/backend/domain/queries/members.js';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useQuery } from './useQuery';

/** Returns the `activeMembers` by name, and `getMemberName(id)`, which also knows removed members. */
export function useTeam() {
  const { records, status } = useQuery(queryMembers());
  return useMemo(() => {
    const membersById = new Map(records.map((member) => [member.id, member]));
    return {
      status,
      activeMembers: records.filter((member) => member.active),
      getMember: (id) => membersById.get(id) ?? null,
      getMemberName: (id) => membersById.get(id)?.name ?? t('common.unknownMember'),
    };
  }, [records, status]);
}
