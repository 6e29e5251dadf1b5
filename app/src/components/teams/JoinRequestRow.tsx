import type {PendingJoinRequest} from '@pinnie/contract/teams';
import {formatList} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {useCurrentUser} from '../../repositories/currentUser';
import {formatTimeAgo} from '../../utils/time';
import {useNow} from '../../utils/useNow';
import {Avatar} from '../Avatar';
import {Crest} from '../Crest';
import {ActionRow} from './ActionRow';
import {AnswerButton} from './AnswerButton';

interface RequestActionsProps {
  request: PendingJoinRequest;
  otherPartyName: string;
  isOutgoing: boolean;
}

function RequestActions({request, otherPartyName, isOutgoing}: RequestActionsProps) {
  const description = `${request.direction} ${isOutgoing ? 'to' : 'from'} ${otherPartyName}`;
  const getProps = (label: string) => ({request, label, 'aria-label': `${label} ${description}`});
  return isOutgoing ? (
    <AnswerButton {...getProps('Cancel')} status="cancelled" variant="link" />
  ) : (
    <>
      <AnswerButton {...getProps('Decline')} status="declined" variant="plain" />
      <AnswerButton {...getProps('Accept')} status="accepted" />
    </>
  );
}

interface JoinRequestRowProps {
  request: PendingJoinRequest;
  showsTeamName: boolean;
}

/** Shows the other party of `request`: the team to the candidate, and the candidate to a captain. */
export function JoinRequestRow({request, showsTeamName}: JoinRequestRowProps) {
  const navigation = useNavigation();
  const {teamId, teamName, userId, displayName, photoUrl, leagueNames} = request;
  const isCandidate = useCurrentUser().id === userId;
  const isInvite = request.direction === 'invite';
  const ageText = `${isInvite ? 'Invited' : 'Asked'} ${formatTimeAgo(request.createdAt, useNow())}`;

  return isCandidate ? (
    <ActionRow
      title={teamName}
      caption={formatList(leagueNames) || ageText}
      leading={<Crest teamId={teamId} name={teamName} />}
      actions={
        <RequestActions request={request} otherPartyName={teamName} isOutgoing={!isInvite} />
      }
      onPress={() => navigation.navigate('Team', {teamId})}
    />
  ) : (
    <ActionRow
      title={displayName}
      caption={showsTeamName ? `For ${teamName}` : ageText}
      leading={<Avatar userId={userId} name={displayName} photoUrl={photoUrl} size={40} />}
      actions={
        <RequestActions request={request} otherPartyName={displayName} isOutgoing={isInvite} />
      }
      onPress={() => navigation.navigate('Player', {userId})}
    />
  );
}
