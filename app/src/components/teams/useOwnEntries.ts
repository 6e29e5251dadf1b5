import {isActiveEntry} from '@pinnie/contract/leagueEntries';
import {useListOwnTeamsQuery} from '../../repositories/teams';

/** The active entries of the current user's teams in `leagueIds`, each with the user's `role`. */
export function useOwnEntries(leagueIds: string[]) {
  const {data: teams} = useListOwnTeamsQuery();
  const entries = (teams ?? [])
    .flatMap(team => team.entries.map(entry => ({...entry, role: team.role})))
    .filter(entry => leagueIds.includes(entry.leagueId) && isActiveEntry(entry));
  return {
    entries,
    approvedEntry: entries.find(entry => entry.registrationStatus === 'approved'),
    isLoaded: teams !== undefined,
  };
}
