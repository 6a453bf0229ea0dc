import * as QuickActions from 'expo-quick-actions';
import { t } from 'i18next';

// The library keeps reporting the shortcut that launched the app, which must open only once.
let hasReportedLaunch = false;

/** Lists `sections` in the menu that a long press on the app icon opens. */
export function setAppShortcuts(sections) {
  return QuickActions.setItems(sections.map(({ id }) => ({ id, title: t(`sections.${id}`) })));
}

/** Calls `listener(sectionId)` for each shortcut used. Returns a function that removes it. */
export function addShortcutListener(listener) {
  if (QuickActions.initial && !hasReportedLaunch) listener(QuickActions.initial.id);
  hasReportedLaunch = true;
  const subscription = QuickActions.addListener(({ id }) => listener(id));
  return () => subscription.remove();
}
