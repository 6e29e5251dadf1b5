import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {FormikProvider, type FormikContextType} from 'formik';
import type {PropsWithChildren, ReactNode} from 'react';
import {useConfirm} from '../overlays/ConfirmProvider';
import {ScrollBody} from '../screen/Body';
import {Footer} from '../screen/Footer';
import {Text} from '../Text';
import {SubmitButton} from './SubmitButton';

interface FormProps<Values> extends PropsWithChildren {
  /** The result of `useForm`. */
  form: FormikContextType<Values>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  isDestructive?: boolean;
  /** Content above the submit button, which stays visible with the keyboard open. */
  footerContent?: ReactNode;
}

/** The body of a form screen: scrolling fields, the submit button, and a guard against losing edits. */
export function Form<Values>({
  form,
  submitLabel,
  isSubmitDisabled,
  isDestructive,
  footerContent,
  children,
}: FormProps<Values>) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(form.dirty && !form.isSubmitting, async ({data}) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <FormikProvider value={form}>
      <ScrollBody isRefreshable={false}>{children}</ScrollBody>
      <Footer>
        {footerContent}
        {form.submitCount > 0 && !form.isValid && (
          <Text role="alert" variant="caption" color="danger" align="center">
            Check the fields marked above.
          </Text>
        )}
        <SubmitButton
          writes
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          disabled={isSubmitDisabled}
        />
      </Footer>
    </FormikProvider>
  );
}
