import emailOutline from '@iconify-icons/mdi/email-outline';
import school from '@iconify-icons/mdi/school';
import {startSignInSchema} from '@pinnie/contract/accounts';
import {FormikProvider} from 'formik';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {Text} from '../../components/Text';
import {useStartSignInMutation} from '../../repositories/signIn';

export function EmailStep({onCodeSent}: {onCodeSent(email: string): void}) {
  const [startSignIn] = useStartSignInMutation();
  const form = useForm({
    schema: startSignInSchema,
    initialValues: {email: ''},
    async onSubmit(request) {
      await startSignIn(request).unwrap();
      onCodeSent(request.email);
    },
  });

  return (
    <FormikProvider value={form}>
      <TextField
        name="email"
        label="School email"
        icon={emailOutline}
        placeholder="you@school.edu"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label="Continue with school account" icon={school} />
      <Text variant="caption" color="muted" align="center">
        We’ll take you to your school’s sign-in, or email you a code.
      </Text>
    </FormikProvider>
  );
}
