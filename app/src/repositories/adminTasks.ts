import type {LeagueTasks} from '@pinnie/contract/leagues';
import {useListLeagueTasksQuery} from './leagues';
import {useListGamesToScoreQuery} from './results';
import {useListMakeupsQuery} from './scheduling';

export interface AdminTasks {
  leagues: LeagueTasks[];
  unscoredGameCount: number;
  makeupCount: number;
}

/** Combines the three lists of work that waits for an admin into one query result. */
export function useAdminTasksQuery() {
  const queries = [
    useListLeagueTasksQuery(),
    useListGamesToScoreQuery(),
    useListMakeupsQuery(),
  ] as const;
  const [{data: leagues, fulfilledTimeStamp}, {data: unscoredGames}, {data: makeups}] = queries;
  const data: AdminTasks | undefined =
    leagues && unscoredGames && makeups
      ? {leagues, unscoredGameCount: unscoredGames.length, makeupCount: makeups.length}
      : undefined;
  return {
    data,
    fulfilledTimeStamp,
    error: queries.find(query => query.error)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}
