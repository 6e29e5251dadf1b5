import {useCallback, useState, type PropsWithChildren} from 'react';
import {Keyboard} from 'react-native';
import {createRequiredContext} from '../../utils/createRequiredContext';
import {Button} from '../Button';
import {Column} from '../Flex';
import {Text} from '../Text';
import {Overlay} from './Overlay';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** True for the confirm button, false for the cancel button, and null for a dismissal. */
type Answer = boolean | null;

const [ConfirmContext, useConfirm] =
  createRequiredContext<(question: Question) => Promise<Answer>>('ConfirmContext');

export {useConfirm};

export function ConfirmProvider({children}: PropsWithChildren) {
  const [dialog, setDialog] = useState<(Question & {resolve(answer: Answer): void}) | null>(null);

  const confirm = useCallback((question: Question) => {
    Keyboard.dismiss();
    return new Promise<Answer>(resolve => setDialog({...question, resolve}));
  }, []);

  function closeDialog(answer: Answer) {
    dialog?.resolve(answer);
    setDialog(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialog && (
        <Overlay label={dialog.title} placement="center" onClose={() => closeDialog(null)}>
          <Text role="heading" aria-level={2} variant="heading">
            {dialog.title}
          </Text>
          <Text color="muted">{dialog.message}</Text>
          <Column gap={8}>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={dialog.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={() => closeDialog(false)}
            />
          </Column>
        </Overlay>
      )}
    </ConfirmContext>
  );
}
