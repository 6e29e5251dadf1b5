import {useFormikContext} from 'formik';
import {TextField} from './TextField';

export function DisplayNameField({autoFocus}: {autoFocus?: boolean}) {
  const {isSubmitting, submitForm} = useFormikContext();
  return (
    <TextField
      name="displayName"
      label="Your name"
      hint="Teammates and captains find you by this name."
      autoFocus={autoFocus}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={isSubmitting ? undefined : submitForm}
    />
  );
}
