import {useConfirm, type Question} from '../overlays/ConfirmProvider';
import {useSave} from './useSave';

/** Like `useSave`, but runs `operation` only after the user confirms `question`. */
export function useConfirmedSave(question: Question, operation: () => Promise<unknown>) {
  const confirm = useConfirm();
  const [save, isSaving] = useSave(operation);

  async function confirmAndSave(): Promise<void> {
    if (await confirm(question)) {
      await save();
    }
  }

  return [confirmAndSave, isSaving] as const;
}
