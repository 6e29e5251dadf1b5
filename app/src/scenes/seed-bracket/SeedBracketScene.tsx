import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {TooFewTeamsState} from '../../components/scheduling/TooFewTeamsState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetBracketQuery} from '../../repositories/brackets';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {useListEligibleTeamsQuery} from '../../repositories/scheduling';
import {BracketTimes} from './BracketTimes';
import {SeedBracketForm} from './SeedBracketForm';

/** Seeds a tournament and, once it is seeded, leads to the times and venues of its games. */
export default function SeedBracketScene({route: {params}}: StaticScreenProps<{leagueId: string}>) {
  const {leagueId} = params;
  const {data: league} = useGetLeagueQuery(leagueId);
  const bracketQuery = useGetBracketQuery(leagueId);
  const teamsQuery = useListEligibleTeamsQuery(leagueId);
  const [isReseeding, setIsReseeding] = useState(false);
  const showsTimes = Boolean(bracketQuery.data?.games.length) && !isReseeding;

  return (
    <Screen
      kind="form"
      title={showsTimes ? 'Bracket games' : 'Seed bracket'}
      subtitle={league?.name}>
      <QueryView query={bracketQuery} waitsForRefresh>
        {bracket =>
          showsTimes ? (
            <BracketTimes
              leagueId={leagueId}
              games={bracket.games}
              onReseed={() => setIsReseeding(true)}
            />
          ) : (
            <QueryView query={teamsQuery} waitsForRefresh>
              {teams =>
                teams.length < 2 ? (
                  <TooFewTeamsState leagueId={leagueId} />
                ) : (
                  <SeedBracketForm
                    leagueId={leagueId}
                    bracket={bracket}
                    teams={teams}
                    onSeeded={() => setIsReseeding(false)}
                  />
                )
              }
            </QueryView>
          )
        }
      </QueryView>
    </Screen>
  );
}
