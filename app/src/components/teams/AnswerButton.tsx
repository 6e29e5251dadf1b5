import type {AnswerJoinRequest, PendingJoinRequest} from '@pinnie/contract/teams';
import {useAnswerJoinRequestMutation} from '../../repositories/joinRequests';
import {capitalizeFirst} from '../../utils/text';
import {Button, type ButtonProps} from '../Button';
import {useSave} from '../forms/useSave';
import {showSuccessToast} from '../overlays/toasts';

interface AnswerButtonProps extends Omit<ButtonProps, 'onPress'>, AnswerJoinRequest {
  request: PendingJoinRequest;
}

function describeAnswer(
  {direction, teamName, displayName}: PendingJoinRequest,
  status: AnswerJoinRequest['status'],
): string {
  if (status !== 'accepted') {
    return `${capitalizeFirst(status)} the ${direction}.`;
  }
  return `${direction === 'invite' ? 'You' : displayName} joined ${teamName}.`;
}

/** Sets the `status` of a pending invite or request. */
export function AnswerButton({request, status, ...buttonProps}: AnswerButtonProps) {
  const [answerJoinRequest] = useAnswerJoinRequestMutation();
  const [saveAnswer, isSaving] = useSave(async () => {
    await answerJoinRequest({requestId: request.id, status}).unwrap();
    showSuccessToast(describeAnswer(request, status));
  });
  return <Button writes size="small" isBusy={isSaving} onPress={saveAnswer} {...buttonProps} />;
}
