import deleteOutline from '@iconify-icons/mdi/delete-outline';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import {useNavigation} from '@react-navigation/native';
import {useConfirmedSave} from '../../components/forms/useConfirmedSave';
import type {Question} from '../../components/overlays/ConfirmProvider';
import {MenuButton} from '../../components/overlays/MenuButton';
import {showSuccessToast} from '../../components/overlays/toasts';
import {useDeleteAnnouncementMutation} from '../../repositories/announcements';

const DELETION_QUESTION: Question = {
  title: 'Delete this announcement?',
  message: "It's removed for everyone, along with its notification.",
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function AnnouncementMenu({announcementId}: {announcementId: string}) {
  const navigation = useNavigation();
  const [deleteAnnouncement] = useDeleteAnnouncementMutation();
  const [confirmDeletion] = useConfirmedSave(DELETION_QUESTION, async () => {
    await deleteAnnouncement(announcementId).unwrap();
    showSuccessToast('Deleted the announcement.');
    navigation.goBack();
  });

  return (
    <MenuButton
      title="Manage announcement"
      actions={[
        {
          label: 'Edit announcement',
          icon: pencilOutline,
          writes: true,
          onPress: () => navigation.navigate('EditAnnouncement', {announcementId}),
        },
        {
          label: 'Delete announcement',
          icon: deleteOutline,
          writes: true,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
