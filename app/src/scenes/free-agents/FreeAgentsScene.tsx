import handWaveOutline from '@iconify-icons/mdi/hand-wave-outline';
import type {FreeAgentPost} from '@pinnie/contract/freeAgents';
import type {LeagueEntry} from '@pinnie/contract/teams';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {partition} from 'es-toolkit/array/partition';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ChoiceSheet} from '../../components/overlays/ChoiceSheet';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {Footer} from '../../components/screen/Footer';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {describeEntrySize} from '../../components/teams/entryText';
import {InviteButton} from '../../components/teams/InviteButton';
import {useOwnEntries} from '../../components/teams/useOwnEntries';
import {useCurrentUser} from '../../repositories/currentUser';
import {useListFreeAgentPostsQuery} from '../../repositories/freeAgents';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {FreeAgentCard} from './FreeAgentCard';
import {OwnPostMenu} from './OwnPostMenu';

interface InvitingTeamNoticeProps {
  entries: LeagueEntry[];
  selectedEntry: LeagueEntry;
  onChange(teamId: string): void;
}

function InvitingTeamNotice({entries, selectedEntry, onChange}: InvitingTeamNoticeProps) {
  return (
    <Notice
      message={`You're inviting for ${selectedEntry.teamName} (${describeEntrySize(selectedEntry)}).`}
      action={
        entries.length > 1 && (
          <ChoiceSheet
            label="Invite for"
            choices={entries.map(entry => ({value: entry.teamId, label: entry.teamName}))}
            value={selectedEntry.teamId}
            onChange={onChange}
            renderTrigger={openSheet => (
              <Button label="Change" variant="link" size="small" onPress={openSheet} />
            )}
          />
        )
      }
    />
  );
}

/** `teamId` preselects the inviting team for a captain of several teams in the league. */
export default function FreeAgentsScene({
  route: {params},
}: StaticScreenProps<{leagueId: string; teamId?: string}>) {
  const {leagueId} = params;
  const navigation = useNavigation();
  const user = useCurrentUser();
  const league = useGetLeagueQuery(leagueId).data;
  const {entries, approvedEntry, isLoaded} = useOwnEntries([leagueId]);
  const [selectedTeamId, setSelectedTeamId] = useState(params.teamId);
  const captainedEntries = entries.filter(entry => entry.role === 'captain');
  const invitingEntry =
    captainedEntries.find(entry => entry.teamId === selectedTeamId) ?? captainedEntries[0];
  const isBoardOpen = league?.status === 'registration' || league?.status === 'active';
  const canPost = isBoardOpen && isLoaded && !approvedEntry;
  const isOwnPost = (post: FreeAgentPost) => post.userId === user.id;

  function renderHeader() {
    if (invitingEntry) {
      return (
        <InvitingTeamNotice
          entries={captainedEntries}
          selectedEntry={invitingEntry}
          onChange={setSelectedTeamId}
        />
      );
    }
    return (
      approvedEntry && (
        <Notice
          message={`You play for ${approvedEntry.teamName}. Your captain can invite free agents.`}
        />
      )
    );
  }

  function renderActions(post: FreeAgentPost) {
    if (isOwnPost(post)) {
      return <OwnPostMenu leagueId={leagueId} />;
    }
    return (
      invitingEntry && (
        <InviteButton
          teamId={invitingEntry.teamId}
          userId={post.userId}
          displayName={post.displayName}
        />
      )
    );
  }

  return (
    <Screen title="Free agents" subtitle={league?.name}>
      <QueryView query={useListFreeAgentPostsQuery(leagueId)}>
        {posts => {
          const [ownPosts, otherPosts] = partition(posts, isOwnPost);
          return (
            <>
              <ListBody
                data={[...ownPosts, ...otherPosts]}
                renderItem={({item}) => <FreeAgentCard post={item} actions={renderActions(item)} />}
                ListHeaderComponent={renderHeader()}
                ListEmptyComponent={
                  <EmptyState
                    icon={handWaveOutline}
                    title="No free agents right now"
                    message="Players without a team post here, and captains invite them."
                  />
                }
              />
              {canPost && ownPosts.length === 0 && (
                <Footer>
                  <Button
                    writes
                    label="Post as free agent"
                    variant={invitingEntry ? 'secondary' : 'primary'}
                    onPress={() => navigation.navigate('FreeAgentPost', {leagueId})}
                  />
                </Footer>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
