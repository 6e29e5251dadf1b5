import type {League} from '@pinnie/contract/leagues';

export function JoinLeagueFooter(_props: {league: League}) {
  return null;
}
