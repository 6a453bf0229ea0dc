import { getPrefs } from '@rovedesk/backend/domain/members.js';
import { hasPermission } from '@rovedesk/backend/domain/roles.js';
import { FavouritesCard } from './FavouritesCard';
import { MyTicketsCard, SlaRiskCard } from './TicketCards';
import { RunningTimerCard, TodayHoursCard } from './TimeCards';

const HOME_CARDS = [
  { id: 'myTickets', icon: 'file-tray', tone: 'blue', permission: 'desk.work', Component: MyTicketsCard },
  { id: 'slaRisk', icon: 'hourglass', tone: 'red', permission: 'workspace.read', Component: SlaRiskCard },
  { id: 'timer', icon: 'stopwatch', tone: 'green', permission: 'desk.work', Component: RunningTimerCard },
  { id: 'hours', icon: 'time', tone: 'green', permission: 'desk.work', Component: TodayHoursCard },
  { id: 'favourites', icon: 'star', tone: 'amber', permission: 'workspace.read', Component: FavouritesCard },
];

/** Returns the role's cards in the member's order, followed by any that their order does not name. */
export function getHomeCards(member) {
  const cards = HOME_CARDS.filter((card) => hasPermission(member.role, card.permission));
  const orderedCards = getPrefs(member).homeOrder.flatMap((id) => cards.filter((card) => card.id === id));
  return [...new Set([...orderedCards, ...cards])];
}
