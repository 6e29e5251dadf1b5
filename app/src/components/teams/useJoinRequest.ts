import type {CreateJoinRequest} from '@pinnie/contract/teams';
import {
  useCreateJoinRequestMutation,
  useListJoinRequestsQuery,
} from '../../repositories/joinRequests';
import {useSave} from '../forms/useSave';
import {showSuccessToast} from '../overlays/toasts';

/** Returns the pending request between a team and a user, and a function that sends a new one. */
export function useJoinRequest(fields: CreateJoinRequest & {userId: string}) {
  const [createJoinRequest] = useCreateJoinRequestMutation();
  const pendingRequest = useListJoinRequestsQuery().data?.find(
    ({teamId, userId}) => teamId === fields.teamId && userId === fields.userId,
  );
  const [sendRequest, isSending] = useSave(async () => {
    const {direction, status} = await createJoinRequest(fields).unwrap();
    showSuccessToast(`${status === 'pending' ? 'Sent' : 'Accepted'} the ${direction}.`);
  });
  return {pendingRequest, sendRequest, isSending};
}
