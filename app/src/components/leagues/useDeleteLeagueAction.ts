import deleteOutline from '@iconify-icons/mdi/delete-outline';
import type {League} from '@pinnie/contract/leagues';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useDeleteLeagueMutation} from '../../repositories/leagues';
import {useSave} from '../forms/useSave';
import {useConfirm} from '../overlays/ConfirmProvider';
import type {MenuAction} from '../overlays/menu';
import {showSuccessToast} from '../overlays/toasts';

/** Returns null for a league that has approved teams. */
export function useDeleteLeagueAction({id, name, type, teamCount}: League): MenuAction | null {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [deleteLeague] = useDeleteLeagueMutation();
  const [saveDeletion] = useSave(async () => {
    await deleteLeague(id).unwrap();
    showSuccessToast(`Deleted ${name}.`);
    // Any screen in the stack may show the deleted league.
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Console');
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        "Its settings, announcements, messages and free-agent posts are deleted too. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveDeletion();
    }
  }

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
