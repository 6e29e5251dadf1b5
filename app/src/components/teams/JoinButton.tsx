import {useCurrentUser} from '../../repositories/currentUser';
import {Button, type ButtonProps} from '../Button';
import {AnswerButton} from './AnswerButton';
import {useJoinRequest} from './useJoinRequest';

interface JoinButtonProps {
  teamId: string;
  teamName: string;
  joinCode?: string;
  /** `small` is for list rows, and has less emphasis. */
  size: ButtonProps['size'];
}

/** Asks to join a team, cancels that request, or accepts the team's invite. */
export function JoinButton({teamId, teamName, joinCode, size}: JoinButtonProps) {
  const userId = useCurrentUser().id;
  const {pendingRequest, sendRequest, isSending} = useJoinRequest({teamId, userId, joinCode});
  if (!pendingRequest) {
    return (
      <Button
        writes
        label="Ask to join"
        aria-label={`Ask to join ${teamName}`}
        size={size}
        variant={size === 'large' ? 'primary' : 'secondary'}
        isBusy={isSending}
        onPress={sendRequest}
      />
    );
  }
  return pendingRequest.direction === 'invite' ? (
    <AnswerButton
      request={pendingRequest}
      status="accepted"
      label="Accept invite"
      aria-label={`Accept invite from ${teamName}`}
      size={size}
    />
  ) : (
    <AnswerButton
      request={pendingRequest}
      status="cancelled"
      label="Cancel request"
      aria-label={`Cancel request to ${teamName}`}
      variant={size === 'large' ? 'secondary' : 'plain'}
      size={size}
    />
  );
}
