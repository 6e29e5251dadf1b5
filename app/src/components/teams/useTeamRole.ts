import type {Team} from '@pinnie/contract/teams';
import {useCurrentUser} from '../../repositories/currentUser';

/** The current user's relation to `team`. */
export function useTeamRole({members}: Team) {
  const {id: userId, isAdmin} = useCurrentUser();
  const role = members.find(member => member.userId === userId)?.role;
  const isCaptain = role === 'captain';
  const isDeleted = members.length === 0;
  return {
    userId,
    isMember: role !== undefined,
    isCaptain,
    canManage: isCaptain || (isAdmin && !isDeleted),
  };
}
