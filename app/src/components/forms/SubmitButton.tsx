import {useFormikContext} from 'formik';
import {Button, type ButtonProps} from '../Button';
import {Notice} from '../Notice';

/** Submits the enclosing form, and shows the server's refusal above itself. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isBusy'>) {
  const {status, isSubmitting, submitForm} = useFormikContext();
  return (
    <>
      {typeof status === 'string' && <Notice tone="danger" message={status} />}
      <Button isBusy={isSubmitting} onPress={submitForm} {...props} />
    </>
  );
}
