import exitToApp from '@iconify-icons/mdi/exit-to-app';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import shareVariantOutline from '@iconify-icons/mdi/share-variant-outline';
import type {LeagueEntry, Team} from '@pinnie/contract/teams';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import {useSave} from '../../components/forms/useSave';
import {IconButton} from '../../components/IconButton';
import type {MenuAction} from '../../components/overlays/menu';
import {MenuButton} from '../../components/overlays/MenuButton';
import {useTeamLink, type TeamLinkProps} from '../../components/teams/useTeamLink';
import {useTeamRole} from '../../components/teams/useTeamRole';
import {useWithdrawTeam} from '../../components/teams/useWithdrawTeam';
import {useCurrentUser} from '../../repositories/currentUser';
import {useUpdateTeamMutation} from '../../repositories/teams';
import {useLeaveTeam} from './useLeaveTeam';

function ShareButton(props: TeamLinkProps) {
  const {shareTeamLink} = useTeamLink(props);
  return <IconButton icon={shareVariantOutline} label="Share team link" onPress={shareTeamLink} />;
}

/** The action that takes the team out of the league of `entry`, or null if there is none. */
function useLeaveLeagueAction(entry: LeagueEntry | undefined): MenuAction | null {
  const {isAdmin} = useCurrentUser();
  const confirmWithdrawal = useWithdrawTeam();
  const [updateTeam] = useUpdateTeamMutation();
  const [stopForming] = useSave((teamId: string) => updateTeam({teamId, leagueId: null}).unwrap());
  if (!entry || entry.leagueStatus === 'completed' || (entry.hasGames && !isAdmin)) {
    return null;
  }
  const {registrationId, registrationStatus, isForming, leagueName, teamId} = entry;
  if (registrationId && registrationStatus !== 'withdrawn') {
    return {
      label: `Withdraw from ${leagueName}`,
      icon: flagOutline,
      isDestructive: true,
      onPress: () => confirmWithdrawal(registrationId, entry),
    };
  }
  return isForming
    ? {
        label: `Stop forming for ${leagueName}`,
        icon: flagOutline,
        onPress: () => stopForming(teamId),
      }
    : null;
}

export function TeamMenu({team, entry}: {team: Team; entry: LeagueEntry | undefined}) {
  const navigation = useNavigation();
  const {isMember, canManage} = useTeamRole(team);
  const leaveLeagueAction = useLeaveLeagueAction(entry);
  const confirmLeave = useLeaveTeam(team);
  const actions = compact([
    canManage && {
      label: 'Edit team',
      icon: pencilOutline,
      onPress: () => navigation.navigate('EditTeam', {teamId: team.id}),
    },
    canManage && leaveLeagueAction,
    isMember && {label: 'Leave team', icon: exitToApp, isDestructive: true, onPress: confirmLeave},
  ]);
  return (
    <>
      {team.joinCode !== null && <ShareButton teamName={team.name} joinCode={team.joinCode} />}
      <MenuButton title={team.name} actions={actions.map(action => ({...action, writes: true}))} />
    </>
  );
}
