import { getPrefs } from '@rovedesk/backend/domain/members.js';
import { t } from 'i18next';
import { getVisibleSections, MAX_TAB_COUNT, resolveSections } from '../../config/sections';
import { getHomeCards } from '../home/homeCards';

const MAX_SHORTCUT_COUNT = 4;

export function toSectionOption({ id, icon, tone }) {
  return { value: id, icon, tone, label: t(`sections.${id}`) };
}

function defineSectionPref(prefName, fields) {
  return {
    ...fields,
    listOptions: (member) => getVisibleSections(member).map(toSectionOption),
    listSelection: (member) => resolveSections(member, getPrefs(member)[prefName]).map(toSectionOption),
  };
}

function listHomeCardOptions(member) {
  return getHomeCards(member).map(({ id, icon, tone }) => ({
    value: id,
    icon,
    tone,
    label: t(`home.cards.${id}`),
  }));
}

/** The prefs that hold an ordered selection, by name. One that `isOrderOnly` always has every option. */
export const ORDERED_PREFS = {
  tabs: defineSectionPref('tabs', { icon: 'albums', tone: 'blue', maxCount: MAX_TAB_COUNT }),
  homeOrder: {
    icon: 'home',
    tone: 'primary',
    isOrderOnly: true,
    listOptions: listHomeCardOptions,
    listSelection: listHomeCardOptions,
  },
  favourites: defineSectionPref('favourites', { icon: 'star', tone: 'amber' }),
  shortcuts: defineSectionPref('shortcuts', { icon: 'flash', tone: 'purple', maxCount: MAX_SHORTCUT_COUNT }),
};
