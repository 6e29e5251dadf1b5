import type {PlayoffField} from '@pinnie/contract/brackets';
import type {League} from '@pinnie/contract/leagues';
import type {StaticScreenProps} from '@react-navigation/native';
import {Notice} from '../../components/Notice';
import {TooFewTeamsState} from '../../components/scheduling/TooFewTeamsState';
import {ScrollBody} from '../../components/screen/Body';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {useGetPlayoffFieldQuery} from '../../repositories/seeding';
import {ExistingPlayoffs} from './ExistingPlayoffs';
import {PlayoffsForm} from './PlayoffsForm';

function PlayoffsContent({league, field}: {league: League; field: PlayoffField}) {
  if (field.teams.length >= 2) {
    return <PlayoffsForm league={league} field={field} />;
  }
  if (field.existingPlayoffs.length === 0) {
    return <TooFewTeamsState leagueId={league.id} />;
  }
  return (
    <ScrollBody>
      <Notice message="This league already has its playoffs." />
      <ExistingPlayoffs playoffs={field.existingPlayoffs} />
    </ScrollBody>
  );
}

export default function CreatePlayoffsScene({
  route: {params},
}: StaticScreenProps<{leagueId: string}>) {
  const leagueQuery = useGetLeagueQuery(params.leagueId);
  const fieldQuery = useGetPlayoffFieldQuery(params.leagueId);
  return (
    <Screen kind="form" title="Create playoffs" subtitle={leagueQuery.data?.name}>
      <QueryView query={leagueQuery}>
        {league => (
          <QueryView query={fieldQuery} waitsForRefresh>
            {field => <PlayoffsContent league={league} field={field} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
