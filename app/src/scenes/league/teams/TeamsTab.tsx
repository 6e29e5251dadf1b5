import accountGroupOutline from '@iconify-icons/mdi/account-group-outline';
import type {League} from '@pinnie/contract/leagues';
import type {LeagueEntry} from '@pinnie/contract/teams';
import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit/array/sortBy';
import {Badge} from '../../../components/Badge';
import {ListCard} from '../../../components/Card';
import {Crest} from '../../../components/Crest';
import {GroupHeading} from '../../../components/GroupHeading';
import {ListRow} from '../../../components/ListRow';
import {ListBody} from '../../../components/screen/Body';
import {EmptyState} from '../../../components/screen/EmptyState';
import {QueryView} from '../../../components/screen/QueryView';
import {describeEntrySize} from '../../../components/teams/entryText';
import {useCurrentUser} from '../../../repositories/currentUser';
import {useListLeagueTeamsQuery} from '../../../repositories/teams';
import {TeamsTabLinks} from './TeamsTabLinks';

function getGroup({registrationStatus, divisionName, hasGames}: LeagueEntry) {
  if (registrationStatus === 'approved') {
    return divisionName
      ? {groupOrder: 0, groupTitle: divisionName}
      : {groupOrder: 1, groupTitle: 'Playing'};
  }
  if (registrationStatus === 'pending') {
    return {groupOrder: 2, groupTitle: 'Waiting for approval'};
  }
  return hasGames
    ? {groupOrder: 4, groupTitle: 'Withdrawn'}
    : {groupOrder: 3, groupTitle: 'Forming'};
}

function TeamCard({entry}: {entry: LeagueEntry}) {
  const navigation = useNavigation();
  const {teamId, teamName, leagueId} = entry;
  const isOwnTeam = useCurrentUser().teamIds.includes(teamId);
  return (
    <ListCard>
      <ListRow
        title={teamName}
        caption={describeEntrySize(entry)}
        leading={<Crest teamId={teamId} name={teamName} />}
        trailing={isOwnTeam ? <Badge label="Your team" /> : undefined}
        onPress={() => navigation.navigate('Team', {teamId, leagueId})}
      />
    </ListCard>
  );
}

function TeamList({league, entries}: {league: League; entries: LeagueEntry[]}) {
  const rows = sortBy(
    entries.map(entry => ({entry, ...getGroup(entry)})),
    ['groupOrder', 'groupTitle'],
  );
  return (
    <ListBody
      data={rows}
      keyExtractor={row => row.entry.teamId}
      renderItem={({item: {entry, groupTitle}, index}) => (
        <>
          {rows[index - 1]?.groupTitle !== groupTitle && <GroupHeading title={groupTitle} />}
          <TeamCard entry={entry} />
        </>
      )}
      ListHeaderComponent={
        league.status === 'completed' ? null : <TeamsTabLinks league={league} entries={entries} />
      }
      ListEmptyComponent={
        <EmptyState
          icon={accountGroupOutline}
          title="No teams yet"
          message="Teams show up here as captains create and register them."
        />
      }
    />
  );
}

export function TeamsTab({league}: {league: League}) {
  return (
    <QueryView query={useListLeagueTeamsQuery(league.id)}>
      {entries => <TeamList league={league} entries={entries} />}
    </QueryView>
  );
}
