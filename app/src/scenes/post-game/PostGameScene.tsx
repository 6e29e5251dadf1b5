import type {StaticScreenProps} from '@react-navigation/native';
import {TooFewTeamsState} from '../../components/scheduling/TooFewTeamsState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {useListEligibleTeamsQuery} from '../../repositories/scheduling';
import {PostGameForm} from './PostGameForm';

export default function PostGameScene({route: {params}}: StaticScreenProps<{leagueId: string}>) {
  const {leagueId} = params;
  const {data: league} = useGetLeagueQuery(leagueId);
  return (
    <Screen kind="form" title="Post a game" subtitle={league?.name}>
      <QueryView query={useListEligibleTeamsQuery(leagueId)}>
        {teams =>
          teams.length < 2 ? (
            <TooFewTeamsState leagueId={leagueId} />
          ) : (
            <PostGameForm leagueId={leagueId} teams={teams} />
          )
        }
      </QueryView>
    </Screen>
  );
}
