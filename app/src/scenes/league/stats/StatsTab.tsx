import accountGroupOutline from '@iconify-icons/mdi/account-group-outline';
import chartBoxOutline from '@iconify-icons/mdi/chart-box-outline';
import scoreboardOutline from '@iconify-icons/mdi/scoreboard-outline';
import type {League} from '@pinnie/contract/leagues';
import type {LeagueStats} from '@pinnie/contract/stats';
import {useState} from 'react';
import type {Choice} from '../../../components/choices';
import {ScrollBody} from '../../../components/screen/Body';
import {EmptyState} from '../../../components/screen/EmptyState';
import {QueryView} from '../../../components/screen/QueryView';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {StatMeasure} from '../../../components/stats/statText';
import {Text} from '../../../components/Text';
import {useGetLeagueStatsQuery} from '../../../repositories/stats';
import {LeaderboardSection} from './LeaderboardSection';
import {TeamStatsSection} from './TeamStatsSection';

const MEASURES: Choice<StatMeasure>[] = [
  {value: 'total', label: 'Total'},
  {value: 'perGame', label: 'Per game'},
];

function StatsContent({leagueId, leaderboards, teams}: LeagueStats & {leagueId: string}) {
  const [measure, setMeasure] = useState<StatMeasure>('total');
  const nonEmptyLeaderboards = leaderboards.filter(({total}) => total.length > 0);
  const hasPlayerStats = nonEmptyLeaderboards.length > 0;
  const teamScoring = teams.map(team => ({
    ...team,
    stats: [
      {key: 'scored', ...team.scored},
      {key: 'conceded', ...team.conceded},
    ],
  }));

  return (
    <ScrollBody>
      <SegmentedControl label="Figures" choices={MEASURES} value={measure} onChange={setMeasure} />
      {nonEmptyLeaderboards.map(leaderboard => (
        <LeaderboardSection key={leaderboard.key} leaderboard={leaderboard} measure={measure} />
      ))}
      <TeamStatsSection
        leagueId={leagueId}
        title="Team scoring"
        icon={scoreboardOutline}
        teams={teamScoring}
        measure={measure}
      />
      {hasPlayerStats && (
        <TeamStatsSection
          leagueId={leagueId}
          title="Team stats"
          icon={accountGroupOutline}
          teams={teams}
          measure={measure}
        />
      )}
      <Text variant="caption" color="muted" align="center">
        Only final games count, not forfeits.{' '}
        {hasPlayerStats
          ? "A player's games are those with stats entered for them."
          : 'Leaders appear once an admin enters player stats.'}
      </Text>
    </ScrollBody>
  );
}

export function StatsTab({league}: {league: League}) {
  return (
    <QueryView query={useGetLeagueStatsQuery(league.id)}>
      {stats =>
        stats.teams.length > 0 ? (
          <StatsContent leagueId={league.id} {...stats} />
        ) : (
          <ScrollBody>
            <EmptyState
              icon={chartBoxOutline}
              title="No stats yet"
              message="Leaders and team figures appear after the first final score."
            />
          </ScrollBody>
        )
      }
    </QueryView>
  );
}
