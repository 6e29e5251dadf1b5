import type {League} from '@pinnie/contract/leagues';

export function AnnouncementsTab(_props: {league: League}) {
  return null;
}
