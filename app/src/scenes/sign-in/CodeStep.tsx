import {createSessionSchema} from '@pinnie/contract/accounts';
import {FormikProvider} from 'formik';
import {Button} from '../../components/Button';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {Text} from '../../components/Text';
import {startSession} from '../../managers/session';
import {useStoreDispatch} from '../../redux/hooks';
import {useCreateSessionMutation} from '../../repositories/signIn';

export function CodeStep({email, onBack}: {email: string; onBack(): void}) {
  const dispatch = useStoreDispatch();
  const [createSession] = useCreateSessionMutation();
  const form = useForm({
    schema: createSessionSchema,
    initialValues: {email, code: ''},
    async onSubmit(request) {
      const {token} = await createSession(request).unwrap();
      await dispatch(startSession(token));
    },
  });

  return (
    <FormikProvider value={form}>
      <Text color="muted">We sent a code to {email}.</Text>
      <TextField
        name="code"
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label="Sign in" />
      <Button label="Use another email" variant="link" size="small" onPress={onBack} />
    </FormikProvider>
  );
}
