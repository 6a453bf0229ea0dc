import { getDefaultTab, parseView } from '@rovedesk/backend/domain/ticketViews.js';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { usePermission } from '../../hooks/useMember';
import { useTeam } from '../../hooks/useTeam';
import { useViewOptions } from './useViewOptions';

const toSelection = (view) => ({ view, tab: getDefaultTab(view) });

/** The Inbox's `view` and `tab`: those of the `view` route parameter, or else the last used on this device. */
export function useInboxView() {
  const navigation = useNavigation();
  const linkedView = useLocalSearchParams().view?.toString();
  const options = useViewOptions();
  const { getMemberName } = useTeam();
  const fallback = toSelection(usePermission('desk.work') ? 'mine' : 'all');
  const [saved, setSaved] = useDeviceValue('inboxView', fallback);

  useEffect(() => {
    if (linkedView) setSaved(toSelection(linkedView));
  }, [linkedView, setSaved]);

  function saveSelection(selection) {
    setSaved(selection);
    if (linkedView) navigation.setParams({ view: undefined });
  }

  function findLabel(view) {
    const { type, id } = parseView(view);
    return type === 'member' && id
      ? getMemberName(id)
      : options.find((option) => option.view === view)?.label;
  }

  const requested = linkedView ? toSelection(linkedView) : saved;
  // The view's board or tag may have been deleted since.
  const { view, tab } = findLabel(requested.view) ? requested : fallback;
  return {
    view,
    tab,
    label: findLabel(view),
    setView: (nextView) => saveSelection(toSelection(nextView)),
    setTab: (nextTab) => saveSelection({ view, tab: nextTab }),
  };
}
