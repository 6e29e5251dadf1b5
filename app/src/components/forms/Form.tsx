import {FormikProvider, type FormikContextType} from 'formik';
import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollBody} from '../screen/Body';
import {Footer} from '../screen/Footer';
import {Text} from '../Text';
import {SubmitButton} from './SubmitButton';
import {useDiscardGuard} from './useDiscardGuard';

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
  useDiscardGuard(form.dirty && !form.isSubmitting, {
    title: 'Discard your changes?',
    message: "What you entered here hasn't been saved.",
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
