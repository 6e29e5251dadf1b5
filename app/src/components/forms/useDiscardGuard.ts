import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirm, type Question} from '../overlays/ConfirmProvider';

/** While `hasUnsavedInput` is true, leaving the screen requires confirmation. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  question: Pick<Question, 'title' | 'message'>,
): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const isConfirmed = await confirm({
      ...question,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
