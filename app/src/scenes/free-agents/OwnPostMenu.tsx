import deleteOutline from '@iconify-icons/mdi/delete-outline';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {useSave} from '../../components/forms/useSave';
import {useConfirm} from '../../components/overlays/ConfirmProvider';
import {MenuButton} from '../../components/overlays/MenuButton';
import {showSuccessToast} from '../../components/overlays/toasts';
import {useWithdrawFreeAgentPostMutation} from '../../repositories/freeAgents';

const WITHDRAW_QUESTION = {
  title: 'Withdraw your post?',
  message: "Captains won't see you on the board. Invites you already have stay open.",
  confirmLabel: 'Withdraw',
  isDestructive: true,
};

export function OwnPostMenu({leagueId}: {leagueId: string}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [withdrawPost] = useWithdrawFreeAgentPostMutation();
  const [saveWithdrawal] = useSave(async () => {
    await withdrawPost(leagueId).unwrap();
    showSuccessToast('Post withdrawn');
  });

  async function confirmWithdrawal() {
    if (await confirm(WITHDRAW_QUESTION)) {
      await saveWithdrawal();
    }
  }

  return (
    <>
      <Badge label="You" />
      <MenuButton
        label="Actions for your post"
        title="Your post"
        actions={[
          {
            label: 'Edit post',
            icon: pencilOutline,
            writes: true,
            onPress: () => navigation.navigate('FreeAgentPost', {leagueId}),
          },
          {
            label: 'Withdraw post',
            icon: deleteOutline,
            writes: true,
            isDestructive: true,
            onPress: confirmWithdrawal,
          },
        ]}
      />
    </>
  );
}
