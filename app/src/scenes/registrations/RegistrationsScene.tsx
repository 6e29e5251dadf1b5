import clipboardCheckOutline from '@iconify-icons/mdi/clipboard-check-outline';
import {isLeagueFull} from '@pinnie/contract/leagueEntries';
import type {League} from '@pinnie/contract/leagues';
import type {RegisteredEntry} from '@pinnie/contract/teams';
import type {StaticScreenProps} from '@react-navigation/native';
import {partition} from 'es-toolkit/array/partition';
import {useState} from 'react';
import {Column} from '../../components/Flex';
import {describeTeamCount} from '../../components/leagues/leagueText';
import {Notice} from '../../components/Notice';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {useListRegistrationsQuery} from '../../repositories/registrations';
import {joinCaption} from '../../utils/text';
import {RegistrationCard} from './RegistrationCard';

const FILTER_NAMES = ['pending', 'approved', 'inactive'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS = {
  pending: {
    label: 'Waiting',
    emptyTitle: 'Nothing to review',
    emptyMessage: 'New registrations show up here as captains send them.',
  },
  approved: {
    label: 'Approved',
    emptyTitle: 'No approved teams yet',
    emptyMessage: 'Approve a waiting team to give it a spot.',
  },
  inactive: {
    label: 'Other',
    emptyTitle: 'Nothing here',
    emptyMessage: 'Rejected and withdrawn teams show up here.',
  },
};

function getFilterName({registrationStatus: status}: RegisteredEntry): FilterName {
  return status === 'pending' || status === 'approved' ? status : 'inactive';
}

function RegistrationList({league, entries}: {league: League; entries: RegisteredEntry[]}) {
  const filterEntries = (name: FilterName) =>
    entries.filter(entry => getFilterName(entry) === name);
  const isReviewDone =
    filterEntries('pending').length === 0 && filterEntries('approved').length > 0;
  const [filterName, setFilterName] = useState<FilterName>(isReviewDone ? 'approved' : 'pending');
  const {emptyTitle, emptyMessage} = FILTERS[filterName];
  const [emptyTeams, otherTeams] = partition(
    filterEntries(filterName),
    entry => entry.memberCount === 0,
  );
  const visibleEntries = [...emptyTeams, ...otherTeams];
  return (
    <ListBody
      data={visibleEntries}
      keyExtractor={entry => entry.registrationId}
      renderItem={({item}) => <RegistrationCard entry={item} league={league} />}
      ListHeaderComponent={
        <Column gap={12}>
          <SegmentedControl
            label="Status"
            choices={FILTER_NAMES.map(name => ({
              value: name,
              label: `${FILTERS[name].label} (${filterEntries(name).length})`,
            }))}
            value={filterName}
            onChange={setFilterName}
          />
          {filterName === 'pending' && visibleEntries.length > 0 && isLeagueFull(league) && (
            <Notice
              tone="warning"
              message="Every spot is taken. Raise the team limit or withdraw a team to approve another."
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState icon={clipboardCheckOutline} title={emptyTitle} message={emptyMessage} />
      }
    />
  );
}

export default function RegistrationsScene({
  route: {params},
}: StaticScreenProps<{leagueId: string}>) {
  const leagueQuery = useGetLeagueQuery(params.leagueId);
  const registrationsQuery = useListRegistrationsQuery(params.leagueId);
  const {data} = leagueQuery;
  return (
    <Screen
      title="Registrations"
      subtitle={data && joinCaption(data.name, describeTeamCount(data))}>
      <QueryView query={leagueQuery}>
        {league => (
          <QueryView query={registrationsQuery} waitsForRefresh>
            {entries => <RegistrationList league={league} entries={entries} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
