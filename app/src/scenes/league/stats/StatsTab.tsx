import type {League} from '@pinnie/contract/leagues';

export function StatsTab(_props: {league: League}) {
  return null;
}
