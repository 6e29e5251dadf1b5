import type {Team} from '@pinnie/contract/teams';
import {useNavigation} from '@react-navigation/native';
import {useConfirmedSave} from '../../components/forms/useConfirmedSave';
import {showSuccessToast} from '../../components/overlays/toasts';
import {useCurrentUser} from '../../repositories/currentUser';
import {useRemoveMemberMutation} from '../../repositories/teams';

function describeConsequences({members}: Team, userId: string): string {
  const teammates = members.filter(member => member.userId !== userId);
  const [longestServing] = teammates;
  if (!longestServing) {
    return "You're its last player, so the team and its chat will be deleted.";
  }
  const loss = "You'll lose your spot on the roster and the team chat.";
  return teammates.some(member => member.role === 'captain')
    ? loss
    : `${loss} ${longestServing.displayName} will become captain.`;
}

/** Returns a function that asks for confirmation and then removes the current user from `team`. */
export function useLeaveTeam(team: Team) {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const [removeMember] = useRemoveMemberMutation();
  const [confirmLeave] = useConfirmedSave(
    {
      title: `Leave ${team.name}?`,
      message: describeConsequences(team, userId),
      confirmLabel: 'Leave',
      isDestructive: true,
    },
    async () => {
      await removeMember({teamId: team.id, userId}).unwrap();
      showSuccessToast(`You left ${team.name}.`);
      navigation.navigate('Tabs', {screen: 'Teams'}, {pop: true});
    },
  );
  return confirmLeave;
}
