import filterOutline from '@iconify-icons/mdi/filter-outline';
import trophyOutline from '@iconify-icons/mdi/trophy-outline';
import type {League} from '@pinnie/contract/leagues';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {FilterChip} from '../../components/FilterChip';
import {GroupHeading} from '../../components/GroupHeading';
import {LeagueCard} from '../../components/leagues/LeagueCard';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useCurrentUser} from '../../repositories/currentUser';
import {useListLeaguesQuery} from '../../repositories/leagues';
import {LeagueFilterBar} from './LeagueFilterBar';
import {filterLeagues, NO_FILTERS} from './leagueFilters';

function NoLeaguesState() {
  const navigation = useNavigation();
  const {isAdmin} = useCurrentUser();
  return (
    <EmptyState
      icon={trophyOutline}
      title="No leagues yet"
      message={
        isAdmin
          ? "Create your school's first league in the admin console."
          : 'Check back when your school opens registration.'
      }
      action={
        isAdmin && (
          <Button label="Open admin console" onPress={() => navigation.navigate('Console')} />
        )
      }
    />
  );
}

export default function LeaguesScene() {
  const navigation = useNavigation();
  const query = useListLeaguesQuery();
  const [filters, setFilters] = useState(NO_FILTERS);
  const seasons = query.data?.map(league => league.season) ?? [];

  function renderList(leagues: League[]) {
    const matches = filterLeagues(leagues, filters);
    return (
      <ListBody
        data={matches}
        ListHeaderComponent={
          <LeagueFilterBar leagues={leagues} filters={filters} onChange={setFilters} />
        }
        renderItem={({item: league, index}) => (
          <>
            {matches[index - 1]?.season !== league.season && <GroupHeading title={league.season} />}
            <LeagueCard
              league={league}
              onPress={() => navigation.navigate('League', {leagueId: league.id})}
            />
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={filterOutline}
            title="No leagues match"
            action={
              <Button
                label="Clear filters"
                variant="secondary"
                onPress={() => setFilters(NO_FILTERS)}
              />
            }
          />
        }
      />
    );
  }

  return (
    <Screen
      kind="tab"
      title="Leagues"
      actions={
        seasons.length > 0 && (
          <FilterChip
            label="Season"
            allLabel="All seasons"
            values={seasons}
            value={filters.season}
            onChange={season => setFilters({...filters, season})}
          />
        )
      }>
      <QueryView query={query}>
        {leagues => (leagues.length > 0 ? renderList(leagues) : <NoLeaguesState />)}
      </QueryView>
    </Screen>
  );
}
