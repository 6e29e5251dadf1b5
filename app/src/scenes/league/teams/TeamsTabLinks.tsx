import accountSearchOutline from '@iconify-icons/mdi/account-search-outline';
import calendarOutline from '@iconify-icons/mdi/calendar-outline';
import clipboardCheckOutline from '@iconify-icons/mdi/clipboard-check-outline';
import handWaveOutline from '@iconify-icons/mdi/hand-wave-outline';
import {isJoinableEntry} from '@pinnie/contract/leagueEntries';
import type {League} from '@pinnie/contract/leagues';
import type {LeagueEntry} from '@pinnie/contract/teams';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {ListCard} from '../../../components/Card';
import {Column} from '../../../components/Flex';
import {describeRegistrationWindow} from '../../../components/leagues/leagueText';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {describeRosterLimits} from '../../../components/teams/entryText';
import {useOwnEntries} from '../../../components/teams/useOwnEntries';
import {useCurrentUser} from '../../../repositories/currentUser';
import {useListFreeAgentPostsQuery} from '../../../repositories/freeAgents';
import {joinCaption} from '../../../utils/text';

export function TeamsTabLinks({league, entries}: {league: League; entries: LeagueEntry[]}) {
  const navigation = useNavigation();
  const {isAdmin} = useCurrentUser();
  const leagueId = league.id;
  const {approvedEntry, isLoaded} = useOwnEntries([leagueId]);
  const postCount = useListFreeAgentPostsQuery(leagueId).data?.length;
  const pendingCount = entries.filter(entry => entry.registrationStatus === 'pending').length;
  return (
    <Column gap={12}>
      {league.status === 'active' && isLoaded && !approvedEntry && !isAdmin && (
        <Notice message="Registration is closed, but you can still join a team or post as a free agent." />
      )}
      <ListCard>
        {league.status === 'registration' && (
          <ListRow
            icon={calendarOutline}
            title={describeRegistrationWindow(league)}
            caption={joinCaption(
              `${league.teamCount} of ${league.maxTeams} teams`,
              `${describeRosterLimits(league)} each`,
            )}
          />
        )}
        {isAdmin && (
          <ListRow
            icon={clipboardCheckOutline}
            title="Registrations"
            caption={`${formatCount(pendingCount, 'team')} waiting for approval`}
            onPress={() => navigation.navigate('Registrations', {leagueId})}
          />
        )}
        <ListRow
          icon={accountSearchOutline}
          title="Find a team"
          caption={`${formatCount(entries.filter(isJoinableEntry).length, 'team')} open to requests`}
          onPress={() => navigation.navigate('FindTeam', {leagueId})}
        />
        <ListRow
          icon={handWaveOutline}
          title="Free agents"
          caption={
            postCount
              ? `${formatCount(postCount, 'player')} looking for a team`
              : 'For players without a team'
          }
          onPress={() => navigation.navigate('FreeAgents', {leagueId})}
        />
      </ListCard>
    </Column>
  );
}
