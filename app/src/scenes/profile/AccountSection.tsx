import accountCogOutline from '@iconify-icons/mdi/account-cog-outline';
import logout from '@iconify-icons/mdi/logout';
import trashCanOutline from '@iconify-icons/mdi/trash-can-outline';
import {ActivityIndicator} from 'react-native';
import {ListCard} from '../../components/Card';
import {useConfirmedSave} from '../../components/forms/useConfirmedSave';
import {useSave} from '../../components/forms/useSave';
import {ListRow} from '../../components/ListRow';
import type {Question} from '../../components/overlays/ConfirmProvider';
import {showSuccessToast} from '../../components/overlays/toasts';
import {Section} from '../../components/Section';
import {deleteAccount, signOut} from '../../managers/session';
import {useStoreDispatch} from '../../redux/hooks';
import {usePalette} from '../../styles/theme';

const DELETION_QUESTION: Question = {
  title: 'Delete your account?',
  message:
    "You'll leave your teams, and any you captain pass to the longest-serving member. Your photo, posts and messages are deleted. Past results and stats stay, without your name. This can't be undone.",
  confirmLabel: 'Delete my account',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

export function AccountSection() {
  const palette = usePalette();
  const dispatch = useStoreDispatch();
  const [runSignOut, isSigningOut] = useSave(() => dispatch(signOut()));
  const [confirmDeletion, isDeleting] = useConfirmedSave(DELETION_QUESTION, async () => {
    await dispatch(deleteAccount());
    showSuccessToast('Deleted your account.');
  });
  const isBusy = isSigningOut || isDeleting;
  const spinner = <ActivityIndicator aria-label="Working" color={palette.muted} />;

  return (
    <Section title="Account" icon={accountCogOutline}>
      <ListCard>
        <ListRow
          title="Sign out"
          icon={logout}
          trailing={isSigningOut && spinner}
          disabled={isBusy}
          onPress={runSignOut}
        />
        <ListRow
          writes
          title="Delete account"
          titleColor="danger"
          icon={trashCanOutline}
          iconColor="danger"
          trailing={isDeleting && spinner}
          disabled={isBusy}
          onPress={confirmDeletion}
        />
      </ListCard>
    </Section>
  );
}
