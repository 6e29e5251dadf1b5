import deleteOutline from '@iconify-icons/mdi/delete-outline';
import type {League} from '@pinnie/contract/leagues';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useDeleteLeagueMutation} from '../../repositories/leagues';
import {useConfirmedSave} from '../forms/useConfirmedSave';
import type {MenuAction} from '../overlays/menu';
import {showSuccessToast} from '../overlays/toasts';

/** Returns null for a league that has approved teams. */
export function useDeleteLeagueAction({id, name, type, teamCount}: League): MenuAction | null {
  const navigation = useNavigation();
  const [deleteLeague] = useDeleteLeagueMutation();
  const [confirmDeletion] = useConfirmedSave(
    {
      title: `Delete ${name}?`,
      message:
        "Its settings, announcements, messages and free-agent posts are deleted too. This can't be undone.",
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

  if (teamCount > 0) {
    return null;
  }
  return {
    label: `Delete ${type}`,
    icon: deleteOutline,
    writes: true,
    isDestructive: true,
    onPress: confirmDeletion,
  };
}
