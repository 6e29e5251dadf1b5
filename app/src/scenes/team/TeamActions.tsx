import accountPlusOutline from '@iconify-icons/mdi/account-plus-outline';
import messageTextOutline from '@iconify-icons/mdi/message-text-outline';
import type {Team} from '@pinnie/contract/teams';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Flex';
import {Notice} from '../../components/Notice';
import {AnswerButton} from '../../components/teams/AnswerButton';
import {JoinButton} from '../../components/teams/JoinButton';
import {useJoinRequest} from '../../components/teams/useJoinRequest';
import {useOwnEntries} from '../../components/teams/useOwnEntries';
import {useCurrentUser} from '../../repositories/currentUser';

function NonMemberActions({team}: {team: Team}) {
  const {pendingRequest} = useJoinRequest({teamId: team.id, userId: useCurrentUser().id});
  const {approvedEntry, isLoaded} = useOwnEntries(team.entries.map(entry => entry.leagueId));

  if (team.members.length === 0) {
    return (
      <Notice tone="neutral" message="Everyone has left this team. Its results still count." />
    );
  }
  if (pendingRequest?.direction === 'invite') {
    const buttonProps = {request: pendingRequest, size: 'large', grow: true} as const;
    return (
      <>
        <Notice message={`${team.name} invited you to join.`} />
        <Row gap={8}>
          <AnswerButton {...buttonProps} status="declined" label="Decline" variant="secondary" />
          <AnswerButton {...buttonProps} status="accepted" label="Accept" />
        </Row>
      </>
    );
  }
  const hasCapacity = team.members.length < team.rosterMax;
  const canRequest = team.openToRequests && hasCapacity && isLoaded && !approvedEntry;
  return (
    <>
      {pendingRequest && <Notice message="Your request is waiting for the captain." />}
      {(pendingRequest || canRequest) && (
        <JoinButton teamId={team.id} teamName={team.name} size="large" />
      )}
    </>
  );
}

export function TeamActions({team}: {team: Team}) {
  const navigation = useNavigation();
  const {id: teamId, channelId} = team;
  if (!channelId) {
    return <NonMemberActions team={team} />;
  }
  return (
    <Row gap={8}>
      <Button
        grow
        size="small"
        label="Team chat"
        icon={messageTextOutline}
        onPress={() => navigation.navigate('Conversation', {channelId})}
      />
      <Button
        grow
        writes
        size="small"
        label="Invite"
        icon={accountPlusOutline}
        variant="secondary"
        onPress={() => navigation.navigate('InvitePlayers', {teamId})}
      />
    </Row>
  );
}
