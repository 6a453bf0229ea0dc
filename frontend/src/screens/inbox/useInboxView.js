import { getDefaultTab, parseView } from '@rovedesk/backend/domain/ticketViews.js';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { usePermission } from '../../hooks/useMember';
import { useTeam } from '../../hooks/useTeam';
import { useViewOptions } from './useViewOptions';

/** The Inbox's `view` and `tab`: those of the `view` route parameter, or else the last used on this device. */
export function useInboxView() {
  const navigation = useNavigation();
  const linkedView = useLocalSearchParams().view?.toString();
  const options = useViewOptions();
  const { getMemberName } = useTeam();
  const fallback = { view: usePermission('desk.work') ? 'mine' : 'all', tab: 'open' };
  const [saved, setSaved] = useDeviceValue('inboxView', fallback);
  const setView = useCallback((view) => setSaved({ view, tab: getDefaultTab(view) }), [setSaved]);

  useEffect(() => {
    if (!linkedView) return;
    setView(linkedView);
    navigation.setParams({ view: undefined });
  }, [linkedView, navigation, setView]);

  function findLabel(view) {
    const { type, id } = parseView(view);
    return type === 'member' && id
      ? getMemberName(id)
      : options.find((option) => option.view === view)?.label;
  }

  const requested = linkedView ? { view: linkedView, tab: getDefaultTab(linkedView) } : saved;
  // The view's board or tag may have been deleted since.
  const { view, tab } = findLabel(requested.view) ? requested : fallback;
  return {
    view,
    tab,
    label: findLabel(view),
    setView,
    setTab: (nextTab) => setSaved({ view, tab: nextTab }),
  };
}
