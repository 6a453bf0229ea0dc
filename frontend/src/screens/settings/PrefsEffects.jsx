import { updateRecord } from '@rovedesk/backend/domain/patches.js';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { resolveSections } from '../../config/sections';
import { useSession } from '../../context/session';
import { useHasStartScreenOpened } from '../../hooks/useHasStartScreenOpened';
import { useMember, usePrefs } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { addShortcutListener, setAppShortcuts } from '../../services/appShortcuts';
import { addSignOutHandler } from '../../services/authState';
import { addForegroundListener } from '../../services/foregroundListener';

// Runs when this device comes into use, never on a change of prefs: two devices in different zones would
// otherwise overwrite each other without end.
function useTimeZoneSync() {
  const session = useSession();
  const prefs = usePrefs();
  const memberPath = `members/${session.memberId}`;
  const { isSynced } = useRecord(memberPath);

  const saveTimeZone = useEffectEvent(() => {
    const { timeZone } = getCalendars()[0];
    if (timeZone && timeZone !== prefs.timeZone)
      session.writeOwn([updateRecord(memberPath, { 'prefs.timeZone': timeZone })]).catch(console.warn);
  });

  useEffect(() => {
    if (!isSynced) return undefined;
    saveTimeZone();
    return addForegroundListener(() => saveTimeZone());
  }, [isSynced]);
}

function useAppShortcuts() {
  const member = useMember();
  const { shortcuts } = usePrefs();
  const canNavigate = useHasStartScreenOpened();
  const selectSections = useShallow((sectionIds) => resolveSections(member, sectionIds));
  const sections = selectSections(shortcuts);

  const openSection = useEffectEvent((sectionId) => {
    const [section] = resolveSections(member, [sectionId]);
    if (section) router.navigate(section.path);
  });

  useEffect(() => {
    setAppShortcuts(sections).catch(console.warn);
  }, [sections]);
  useEffect(() => addSignOutHandler(() => setAppShortcuts([])), []);
  useEffect(() => (canNavigate ? addShortcutListener((id) => openSection(id)) : undefined), [canNavigate]);
}

export function PrefsEffects() {
  useTimeZoneSync();
  useAppShortcuts();
  return null;
}
