import scaleBalance from '@iconify-icons/mdi/scale-balance';
import swordCross from '@iconify-icons/mdi/sword-cross';
import {hasResult, listTeamIds} from '@pinnie/contract/outcomes';
import type {Standing, Tiebreak} from '@pinnie/contract/standings';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Crest} from '../../components/Crest';
import {GameCard} from '../../components/games/GameCard';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {Section} from '../../components/Section';
import {TiebreakRules} from '../../components/standings/TiebreakRules';
import {StatTable} from '../../components/StatTable';
import {Text} from '../../components/Text';
import {useListLeagueGamesQuery} from '../../repositories/games';
import {useGetStandingsQuery} from '../../repositories/standings';
import {describeTiebreak, formatDifference} from '../../utils/standingsText';

const COLUMN_RULES: (Tiebreak | null)[] = ['headToHead', 'diff', 'forfeits'];

function HeadToHeadGames({leagueId, tiedTeams}: {leagueId: string; tiedTeams: Standing[]}) {
  const isTied = (teamId: string) => tiedTeams.some(team => team.teamId === teamId);
  return (
    <QueryView query={useListLeagueGamesQuery(leagueId)}>
      {games => {
        const meetings = games.filter(game => hasResult(game) && listTeamIds(game).every(isTied));
        return meetings.length > 0 ? (
          meetings.map(game => <GameCard key={game.id} game={game} showsDay />)
        ) : (
          <Card>
            <Text color="muted">These teams haven't played each other yet.</Text>
          </Card>
        );
      }}
    </QueryView>
  );
}

export default function TiebreakScene({
  route: {params},
}: StaticScreenProps<{leagueId: string; teamId: string}>) {
  const navigation = useNavigation();
  const query = useGetStandingsQuery(params.leagueId);
  const team = query.data?.find(standing => standing.teamId === params.teamId);
  const tiedTeams =
    query.data?.filter(
      ({pts, divisionId}) => pts === team?.pts && divisionId === team.divisionId,
    ) ?? [];

  return (
    <Screen
      title="Tiebreak"
      subtitle={team?.aheadBy && `${tiedTeams.length} teams on ${formatCount(team.pts, 'point')}`}>
      <QueryView query={query}>
        {() =>
          team?.aheadBy ? (
            <ScrollBody>
              <Notice
                icon={scaleBalance}
                message={`${team.teamName}: ${describeTiebreak(team)}.`}
              />
              <Card>
                <StatTable
                  nameHeading="Team"
                  headings={['Head-to-head', 'Diff', 'Forfeits']}
                  emphasizedIndex={COLUMN_RULES.indexOf(team.aheadBy)}
                  rows={tiedTeams.map(({teamId, teamName, headToHeadPts, diff, forfeits}) => ({
                    key: teamId,
                    name: teamName,
                    leading: <Crest teamId={teamId} name={teamName} size={28} />,
                    values: [headToHeadPts, formatDifference(diff), forfeits],
                  }))}
                />
              </Card>
              <Section title="Games between them" icon={swordCross}>
                <HeadToHeadGames leagueId={params.leagueId} tiedTeams={tiedTeams} />
              </Section>
              <TiebreakRules />
            </ScrollBody>
          ) : (
            <EmptyState
              icon={scaleBalance}
              title="This tie has changed"
              message="A newer result moved these teams."
              action={
                <Button
                  label="See standings"
                  onPress={() =>
                    navigation.navigate(
                      'League',
                      {leagueId: params.leagueId, tab: 'standings'},
                      {pop: true},
                    )
                  }
                />
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
