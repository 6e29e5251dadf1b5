import deleteOutline from '@iconify-icons/mdi/delete-outline';
import type {League} from '@pinnie/contract/leagues';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useDeleteLeagueMutation} from '../../repositories/leagues';
import {useConfirmedSave} from '../forms/useConfirmedSave';
import type {MenuAction} from '../overlays/menu';
import {showSuccessToast} from '../overlays/toasts';

const LEAGUE_EFFECT = 'Its settings, announcements, messages and free-agent posts are deleted too.';
const PLAYOFFS_EFFECT =
  'Its bracket, announcements and messages are deleted too, and its teams are notified.';

/** Returns null for a league that has approved teams, unless it is unfinished playoffs. */
export function useDeleteLeagueAction(league: League): MenuAction | null {
  const {id, name, type, status, teamCount} = league;
  const isPlayoffs = league.parentLeagueId !== null;
  const navigation = useNavigation();
  const [deleteLeague] = useDeleteLeagueMutation();
  const [confirmDeletion] = useConfirmedSave(
    {
      title: `Delete ${name}?`,
      message: `${isPlayoffs ? PLAYOFFS_EFFECT : LEAGUE_EFFECT} This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      await deleteLeague(id).unwrap();
      showSuccessToast(`Deleted ${name}.`);
      // Any screen in the stack may show the deleted league.
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate('Console');
    },
  );

  if (isPlayoffs ? status === 'completed' : teamCount > 0) {
    return null;
  }
  return {
    label: `Delete ${isPlayoffs ? 'playoffs' : type}`,
    icon: deleteOutline,
    writes: true,
    isDestructive: true,
    onPress: confirmDeletion,
  };
}
