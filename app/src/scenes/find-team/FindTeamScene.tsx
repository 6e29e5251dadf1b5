import accountSearchOutline from '@iconify-icons/mdi/account-search-outline';
import {isJoinableEntry} from '@pinnie/contract/leagueEntries';
import type {LeagueEntry} from '@pinnie/contract/teams';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {sortBy} from 'es-toolkit/array/sortBy';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {Crest} from '../../components/Crest';
import {Notice} from '../../components/Notice';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {ActionRow} from '../../components/teams/ActionRow';
import {describeEntrySize} from '../../components/teams/entryText';
import {JoinButton} from '../../components/teams/JoinButton';
import {useOwnEntries} from '../../components/teams/useOwnEntries';
import {useCurrentUser} from '../../repositories/currentUser';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {useListLeagueTeamsQuery} from '../../repositories/teams';

function OpenTeamCard({entry, canJoin}: {entry: LeagueEntry; canJoin: boolean}) {
  const navigation = useNavigation();
  const {teamId, teamName, leagueId, memberCount, rosterMin, rosterMax} = entry;
  const isOwnTeam = useCurrentUser().teamIds.includes(teamId);
  return (
    <ListCard>
      <ActionRow
        title={teamName}
        caption={
          memberCount < rosterMin
            ? describeEntrySize(entry)
            : `${formatCount(rosterMax - memberCount, 'spot')} left`
        }
        leading={<Crest teamId={teamId} name={teamName} />}
        actions={
          isOwnTeam ? (
            <Badge label="Your team" />
          ) : (
            canJoin && <JoinButton teamId={teamId} teamName={teamName} size="small" />
          )
        }
        onPress={() => navigation.navigate('Team', {teamId, leagueId})}
      />
    </ListCard>
  );
}

export default function FindTeamScene({route: {params}}: StaticScreenProps<{leagueId: string}>) {
  const {leagueId} = params;
  const navigation = useNavigation();
  const {approvedEntry} = useOwnEntries([leagueId]);
  return (
    <Screen title="Find a team" subtitle={useGetLeagueQuery(leagueId).data?.name}>
      <QueryView query={useListLeagueTeamsQuery(leagueId)}>
        {entries => (
          <ListBody
            data={sortBy(entries.filter(isJoinableEntry), ['memberCount'])}
            keyExtractor={entry => entry.teamId}
            renderItem={({item}) => <OpenTeamCard entry={item} canJoin={!approvedEntry} />}
            ListHeaderComponent={
              approvedEntry && (
                <Notice
                  message={`You play for ${approvedEntry.teamName}, and a player can be on only one team in a league.`}
                />
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon={accountSearchOutline}
                title="No team is taking requests"
                message="Post on the free agents board, and captains can invite you."
                action={
                  <Button
                    label="See free agents"
                    onPress={() => navigation.navigate('FreeAgents', {leagueId})}
                  />
                }
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
