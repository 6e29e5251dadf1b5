import type {StaticScreenProps} from '@react-navigation/native';
import {LEAGUE_TYPE_LABELS} from '../../components/leagues/leagueText';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetLeagueProgressQuery, useGetLeagueQuery} from '../../repositories/leagues';
import {joinCaption} from '../../utils/text';
import {LeagueDashboard} from './LeagueDashboard';

export default function ManageLeagueScene({
  route: {params},
}: StaticScreenProps<{leagueId: string}>) {
  const leagueQuery = useGetLeagueQuery(params.leagueId);
  const progressQuery = useGetLeagueProgressQuery(params.leagueId);
  const {data} = leagueQuery;
  return (
    <Screen
      title={data?.name ?? 'Manage season'}
      subtitle={data && joinCaption(data.sport, LEAGUE_TYPE_LABELS[data.type], data.season)}>
      <QueryView query={leagueQuery}>
        {league => (
          <QueryView query={progressQuery}>
            {progress => <LeagueDashboard league={league} progress={progress} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
