import { FIXED_VIEWS } from '@rovedesk/backend/domain/ticketViews.js';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/session';
import { usePermission, useWorkspace } from '../../hooks/useMember';
import { useDeskMembers } from '../ticket/useDeskMembers';

const FIXED_VIEW_APPEARANCE = {
  mine: { icon: 'person', tone: 'primary' },
  needsReply: { icon: 'arrow-undo', tone: 'blue' },
  mentions: { icon: 'at', tone: 'purple' },
  unassigned: { icon: 'hand-right', tone: 'green' },
  snoozed: { icon: 'moon', tone: 'amber' },
  slaRisk: { icon: 'timer', tone: 'red' },
  all: { icon: 'file-tray-full', tone: 'primary' },
  archived: { icon: 'archive', tone: 'grey' },
};

/** Returns every view as `{ view, label, group }`, with an `icon` and `tone` or else a `member`. */
export function useViewOptions() {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { boards, tags } = useWorkspace();
  const isAssignable = usePermission('desk.work');
  const teammates = useDeskMembers().filter(({ id }) => id !== memberId);
  return [
    ...FIXED_VIEWS.filter((view) => isAssignable || view !== 'mine').map((view) => ({
      view,
      label: t(`inbox.views.${view}`),
      group: 'fixed',
      ...FIXED_VIEW_APPEARANCE[view],
    })),
    ...boards.map(({ id, name }) => ({ view: `board:${id}`, label: name, group: 'boards', icon: 'albums' })),
    ...tags.map(({ id, name, tone }) => ({
      view: `tag:${id}`,
      label: name,
      group: 'tags',
      icon: 'pricetag',
      tone,
    })),
    ...teammates.map((member) => ({
      view: `member:${member.id}`,
      label: member.name,
      group: 'teammates',
      member,
    })),
  ];
}
