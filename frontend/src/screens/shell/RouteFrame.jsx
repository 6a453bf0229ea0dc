import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleGate } from '../../components';
import { findSectionByRoute, getTabSections } from '../../config/sections';
import { ScreenFrameContext } from '../../context/screenFrame';
import { useMember } from '../../hooks/useMember';
import { TimerBar } from '../time/TimerBar';
import { SyncBanner } from './SyncBanner';

const banners = (
  <>
    <SyncBanner />
    <TimerBar />
  </>
);

/** Wraps every route with its section's role gate and its screen frame. */
export function RouteFrame({ routeName, hasTabBar = false, children }) {
  const { t } = useTranslation();
  const member = useMember();
  const section = findSectionByRoute(routeName);
  const hasBackButton = !hasTabBar || (Boolean(section) && !getTabSections(member).includes(section));
  const frame = useMemo(() => ({ hasBackButton, hasTabBar, banners }), [hasBackButton, hasTabBar]);

  return (
    <ScreenFrameContext value={frame}>
      {section ? (
        <RoleGate permission={section.permission} title={t(`sections.${section.id}`)}>
          {children}
        </RoleGate>
      ) : (
        children
      )}
    </ScreenFrameContext>
  );
}
