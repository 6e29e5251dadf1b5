import deleteOutline from '@iconify-icons/mdi/delete-outline';
import type {ChatMessage} from '@pinnie/contract/chat';
import {useConfirmedSave} from '../../components/forms/useConfirmedSave';
import type {Question} from '../../components/overlays/ConfirmProvider';
import {useShowMenu} from '../../components/overlays/menu';
import {useDeleteMessageMutation} from '../../repositories/conversations';
import {joinCaption} from '../../utils/text';
import {formatTime} from '../../utils/time';

const DELETION_QUESTION: Question = {
  title: 'Delete this message?',
  message: "It will be removed for everyone in the chat. This can't be undone.",
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Returns a function that opens the action sheet of `message`. */
export function useMessageMenu(message: ChatMessage): () => void {
  const showMenu = useShowMenu();
  const [deleteMessage] = useDeleteMessageMutation();
  const [confirmDeletion] = useConfirmedSave(DELETION_QUESTION, () =>
    deleteMessage({channelId: message.channelId, messageId: message.id}).unwrap(),
  );

  return () =>
    showMenu({
      title: joinCaption(message.authorName, formatTime(message.createdAt)),
      actions: [
        {
          label: 'Delete message',
          icon: deleteOutline,
          isDestructive: true,
          writes: true,
          onPress: confirmDeletion,
        },
      ],
    });
}
