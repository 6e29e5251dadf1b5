import type {StaticScreenProps} from '@react-navigation/native';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {describeRosterLimits} from '../../components/teams/entryText';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {useListOwnTeamsQuery} from '../../repositories/teams';
import {joinCaption} from '../../utils/text';
import {RegisterTeamForm} from './RegisterTeamForm';

export default function RegisterTeamScene({
  route: {params},
}: StaticScreenProps<{leagueId: string}>) {
  const leagueQuery = useGetLeagueQuery(params.leagueId);
  const teamsQuery = useListOwnTeamsQuery();
  const {data} = leagueQuery;
  return (
    <Screen
      kind="form"
      title="Register team"
      subtitle={data && joinCaption(data.name, describeRosterLimits(data))}>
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
