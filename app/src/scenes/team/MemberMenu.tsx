import accountRemoveOutline from '@iconify-icons/mdi/account-remove-outline';
import starOffOutline from '@iconify-icons/mdi/star-off-outline';
import starOutline from '@iconify-icons/mdi/star-outline';
import tshirtCrewOutline from '@iconify-icons/mdi/tshirt-crew-outline';
import type {Team, TeamMember, TeamRole} from '@pinnie/contract/teams';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import {useConfirmedSave} from '../../components/forms/useConfirmedSave';
import {useSave} from '../../components/forms/useSave';
import {MenuButton} from '../../components/overlays/MenuButton';
import {showSuccessToast} from '../../components/overlays/toasts';
import {useTeamRole} from '../../components/teams/useTeamRole';
import {useRemoveMemberMutation, useUpdateMemberMutation} from '../../repositories/teams';

export function MemberMenu({team, member}: {team: Team; member: TeamMember}) {
  const navigation = useNavigation();
  const {userId: currentUserId, canManage} = useTeamRole(team);
  const [updateMember] = useUpdateMemberMutation();
  const [removeMember] = useRemoveMemberMutation();
  const {teamId, userId, displayName} = member;
  const isCurrentUser = userId === currentUserId;
  const captainCount = team.members.filter(({role}) => role === 'captain').length;

  const [saveRole] = useSave(async (role: TeamRole) => {
    await updateMember({teamId, userId, role}).unwrap();
    showSuccessToast(`${displayName} is now a ${role}.`);
  });

  const [confirmRemoval] = useConfirmedSave(
    {
      title: `Remove ${displayName}?`,
      message: `They lose their spot on ${team.name} and its chat, and the team's link changes. Their stats stay.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    async () => {
      await removeMember({teamId, userId}).unwrap();
      showSuccessToast(`Removed ${displayName}.`);
    },
  );

  const actions = compact([
    (canManage || isCurrentUser) && {
      label: 'Set jersey number',
      icon: tshirtCrewOutline,
      onPress: () => navigation.navigate('EditJersey', {teamId, userId}),
    },
    canManage &&
      member.role === 'player' && {
        label: 'Make captain',
        icon: starOutline,
        onPress: () => saveRole('captain'),
      },
    canManage &&
      member.role === 'captain' &&
      captainCount > 1 && {
        label: isCurrentUser ? 'Step down as captain' : 'Remove as captain',
        icon: starOffOutline,
        onPress: () => saveRole('player'),
      },
    canManage &&
      !isCurrentUser && {
        label: 'Remove from team',
        icon: accountRemoveOutline,
        isDestructive: true,
        onPress: confirmRemoval,
      },
  ]);
  return (
    <MenuButton
      label={`Actions for ${displayName}`}
      title={displayName}
      actions={actions.map(action => ({...action, writes: true}))}
    />
  );
}
