import type {League} from '@pinnie/contract/leagues';
import {formatCount} from '@pinnie/contract/wording';
import type {StaticScreenProps} from '@react-navigation/native';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {useListOwnTeamsQuery} from '../../repositories/teams';
import {joinCaption} from '../../utils/text';
import {RegisterTeamForm} from './RegisterTeamForm';

function describeLeague({name, rosterMin, rosterMax}: League): string {
  const maximum = formatCount(rosterMax, 'player');
  return joinCaption(name, rosterMin === rosterMax ? maximum : `${rosterMin} to ${maximum}`);
}

export default function RegisterTeamScene({
  route: {params},
}: StaticScreenProps<{leagueId: string}>) {
  const leagueQuery = useGetLeagueQuery(params.leagueId);
  const teamsQuery = useListOwnTeamsQuery();
  return (
    <Screen
      kind="form"
      title="Register team"
      subtitle={leagueQuery.data && describeLeague(leagueQuery.data)}>
      <QueryView query={leagueQuery}>
        {league => (
          <QueryView query={teamsQuery} waitsForRefresh>
            {teams => <RegisterTeamForm league={league} ownTeams={teams} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
