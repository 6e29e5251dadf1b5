import deleteOutline from '@iconify-icons/mdi/delete-outline';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {useConfirmedSave} from '../../components/forms/useConfirmedSave';
import type {Question} from '../../components/overlays/ConfirmProvider';
import {MenuButton} from '../../components/overlays/MenuButton';
import {showSuccessToast} from '../../components/overlays/toasts';
import {useWithdrawFreeAgentPostMutation} from '../../repositories/freeAgents';

const WITHDRAWAL_QUESTION: Question = {
  title: 'Withdraw your post?',
  message: "Captains won't see you on the board. Invites you already have stay open.",
  confirmLabel: 'Withdraw',
  isDestructive: true,
};

export function OwnPostMenu({leagueId}: {leagueId: string}) {
  const navigation = useNavigation();
  const [withdrawPost] = useWithdrawFreeAgentPostMutation();
  const [confirmWithdrawal] = useConfirmedSave(WITHDRAWAL_QUESTION, async () => {
    await withdrawPost(leagueId).unwrap();
    showSuccessToast('Withdrew your post.');
  });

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
