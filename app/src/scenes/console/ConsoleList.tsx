import magnify from '@iconify-icons/mdi/magnify';
import trophyOutline from '@iconify-icons/mdi/trophy-outline';
import type {League} from '@pinnie/contract/leagues';
import {normalizeName} from '@pinnie/contract/names';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Card} from '../../components/Card';
import {FilterChip} from '../../components/FilterChip';
import {Column} from '../../components/Flex';
import {GroupHeading} from '../../components/GroupHeading';
import {LeagueHeading} from '../../components/leagues/LeagueHeading';
import {
  describeTeamCount,
  getLeagueBadge,
  LEAGUE_TYPE_LABELS,
} from '../../components/leagues/leagueText';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {Section} from '../../components/Section';
import type {AdminTasks} from '../../repositories/adminTasks';
import {joinCaption} from '../../utils/text';
import {filterLeagues, NO_FILTERS} from '../leagues/leagueFilters';
import {AttentionSection} from './AttentionSection';
import {ToolShortcuts} from './ToolShortcuts';

/** True when each word of `search` occurs in the league's name, sport, season, type or status. */
function matchesSearch(league: League, search: string): boolean {
  const {name, sport, season, type} = league;
  const text = normalizeName([name, sport, season, type, getLeagueBadge(league).label].join(' '));
  return normalizeName(search)
    .split(' ')
    .every(word => text.includes(word));
}

function LeagueRow({league}: {league: League}) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('ManageLeague', {leagueId: league.id})}>
      <LeagueHeading
        league={league}
        caption={joinCaption(LEAGUE_TYPE_LABELS[league.type], describeTeamCount(league))}
      />
    </Card>
  );
}

interface ConsoleListProps {
  leagues: League[];
  tasks: AdminTasks;
  search: string;
}

/** Shows the tasks, the tools and the leagues or, during a search, only the matching leagues. */
export function ConsoleList({leagues, tasks, search}: ConsoleListProps) {
  const [selectedSeason, setSelectedSeason] = useState<string | null>(null);
  const isSearching = search.trim() !== '';
  const seasons = leagues.map(league => league.season);
  // An edit can remove the selected season's last league.
  const season = seasons.find(candidate => candidate === selectedSeason) ?? null;
  const matches = isSearching
    ? filterLeagues(leagues, NO_FILTERS).filter(league => matchesSearch(league, search))
    : filterLeagues(leagues, {...NO_FILTERS, season});

  const overview = (
    <Column gap={12}>
      <AttentionSection tasks={tasks} />
      <ToolShortcuts />
      <Section
        title="Leagues"
        icon={trophyOutline}
        action={
          seasons.length > 0 && (
            <FilterChip
              label="Season"
              allLabel="All seasons"
              values={seasons}
              value={season}
              onChange={setSelectedSeason}
            />
          )
        }
      />
    </Column>
  );
  return (
    <ListBody
      data={matches}
      ListHeaderComponent={isSearching ? undefined : overview}
      renderItem={({item: league, index}) => (
        <>
          {matches[index - 1]?.season !== league.season && <GroupHeading title={league.season} />}
          <LeagueRow league={league} />
        </>
      )}
      ListEmptyComponent={
        isSearching ? (
          <EmptyState
            icon={magnify}
            title="No leagues match"
            message="Try a name, a sport or a season."
          />
        ) : (
          <EmptyState
            icon={trophyOutline}
            title="No leagues yet"
            message="Create your first league or tournament, and students can start signing up."
          />
        )
      }
    />
  );
}
