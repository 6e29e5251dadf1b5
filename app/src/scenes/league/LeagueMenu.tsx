import type {League} from '@pinnie/contract/leagues';

export function LeagueMenu(_props: {league: League}) {
  return null;
}
