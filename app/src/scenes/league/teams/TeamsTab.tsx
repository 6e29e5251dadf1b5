import type {League} from '@pinnie/contract/leagues';

export function TeamsTab(_props: {league: League}) {
  return null;
}
