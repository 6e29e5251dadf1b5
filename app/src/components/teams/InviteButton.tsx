import {Badge} from '../Badge';
import {Button} from '../Button';
import {useJoinRequest} from './useJoinRequest';

interface InviteButtonProps {
  teamId: string;
  userId: string;
  displayName: string;
}

/** Inviting a user who has already asked to join accepts that request, hence the second label. */
export function InviteButton({teamId, userId, displayName}: InviteButtonProps) {
  const {pendingRequest, sendRequest, isSending} = useJoinRequest({teamId, userId});
  if (pendingRequest?.direction === 'invite') {
    return <Badge label="Invited" tone="win" />;
  }
  const label = pendingRequest ? 'Accept' : 'Invite';
  return (
    <Button
      writes
      label={label}
      aria-label={`${label} ${displayName}`}
      size="small"
      isBusy={isSending}
      onPress={sendRequest}
    />
  );
}
