import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWorkspace } from '../../hooks/useMember';
import { useTeam } from '../../hooks/useTeam';
import { formatDateTime, formatListTime, joinParts } from '../../utils/format';

const translateEvent = (key, values) => t(`ticket.events.${key}`, values);
const findName = (records, id) => records.find((record) => record.id === id)?.name;

const describeType = ({ type }) => translateEvent(type);
const describeInstant = ({ type, to }) => translateEvent(type, { time: formatDateTime(to) });
const describeSubject = ({ from, to }) => translateEvent('subject', { from, to });
const describeClient = ({ from, to }) => translateEvent(to ? 'client' : 'noClient', { name: to ?? from });

function describeStatus({ from, to }) {
  if (from === 'snoozed' && to === 'open') return translateEvent('snoozeEnded');
  return translateEvent('status', { status: t(`ticket.statuses.${to}`) });
}

function describeAssignee({ actorId, from, to }, { getMemberName }) {
  if (!to)
    return translateEvent(from === actorId ? 'unassignedSelf' : 'unassigned', { name: getMemberName(from) });
  return translateEvent(to === actorId ? 'took' : 'assigned', { name: getMemberName(to) });
}

function describePriority({ from, to }) {
  return translateEvent('priority', {
    from: t(`ticket.priorities.${from}`),
    to: t(`ticket.priorities.${to}`),
  });
}

function describeBoard({ from, to }, { workspace }) {
  const name = findName(workspace.boards, to ?? from) ?? translateEvent('deletedBoard');
  return translateEvent(to ? 'board' : 'noBoard', { name });
}

function describeListChange({ type, from, to }, { workspace, getMemberName }) {
  const getTagName = (id) => findName(workspace.tags, id) ?? translateEvent('deletedTag');
  const getName = { tags: getTagName, followers: getMemberName }[type];
  const describeIds = (ids) =>
    translateEvent(type, { count: ids.length, names: getName && ids.map(getName).join(', ') });

  if (from.length === 0) return translateEvent('added', { items: describeIds(to) });
  if (to.length === 0) return translateEvent('removed', { items: describeIds(from) });
  return translateEvent('addedAndRemoved', { added: describeIds(to), removed: describeIds(from) });
}

// The types omitted here (`opened`, `firstResponse`, `slaMet`) repeat what the messages already show.
const EVENT_TYPES = {
  closed: { icon: 'checkmark-done', describe: describeType },
  reopened: { icon: 'refresh', describe: describeType },
  status: { icon: 'swap-horizontal', describe: describeStatus },
  snoozed: { icon: 'moon-outline', describe: describeInstant },
  keptOpen: { icon: 'mail-unread-outline', color: 'amber', describe: describeType },
  archived: { icon: 'archive-outline', describe: describeType },
  restored: { icon: 'arrow-undo-outline', describe: describeType },
  assignee: { icon: 'person-outline', describe: describeAssignee },
  priority: { icon: 'flag-outline', describe: describePriority },
  board: { icon: 'albums-outline', describe: describeBoard },
  subject: { icon: 'create-outline', describe: describeSubject },
  client: { icon: 'business-outline', describe: describeClient },
  tags: { icon: 'pricetag-outline', describe: describeListChange },
  followers: { icon: 'people-outline', describe: describeListChange },
  contacts: { icon: 'person-add-outline', describe: describeListChange },
  assets: { icon: 'hardware-chip-outline', describe: describeListChange },
  slaWarning: { icon: 'timer-outline', color: 'amber', isAutomatic: true, describe: describeInstant },
  slaBreached: { icon: 'alert-circle-outline', color: 'red', isAutomatic: true, describe: describeInstant },
};

export function isShownInThread(event) {
  return event.type in EVENT_TYPES;
}

/** One line of the thread that says who changed what. */
export function EventRow({ event }) {
  const workspace = useWorkspace();
  const { getMemberName } = useTeam();
  const isLargeText = useIsLargeText();
  const { icon, color = 'textMuted', isAutomatic, describe } = EVENT_TYPES[event.type];
  const actor = event.actorId && !isAutomatic ? getMemberName(event.actorId) : translateEvent('system');
  const description = translateEvent('line', {
    actor,
    action: describe(event, { workspace, getMemberName }),
  });
  const timeText = formatListTime(event.createdAt);

  return (
    <Row align="flex-start" style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.description}>
        {joinParts([description, isLargeText && timeText])}
      </Text>
      {!isLargeText && (
        <Text variant="caption" color="textMuted">
          {timeText}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 6 }, description: { flex: 1 } });
