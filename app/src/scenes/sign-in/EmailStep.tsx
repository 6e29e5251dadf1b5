import emailOutline from '@iconify-icons/mdi/email-outline';
import school from '@iconify-icons/mdi/school';
import {startSignInSchema, type StartSignInRequest} from '@pinnie/contract/accounts';
import {SSO_RETURN_PATH} from '@pinnie/contract/ssoReturn';
import {createURL} from 'expo-linking';
import {FormikProvider} from 'formik';
import {useWindowDimensions} from 'react-native';
import {Button} from '../../components/Button';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {useSave} from '../../components/forms/useSave';
import {Text} from '../../components/Text';
import {useStartSignInMutation} from '../../repositories/signIn';
import {getSsoErrorMessage} from './ssoErrorMessages';
import type {SsoResponse} from './ssoResponse';
import {useCompleteSignIn} from './useCompleteSignIn';
import {useSsoBrowser} from './useSsoBrowser';

// In a narrower window the icon would wrap the button's label.
const MIN_WIDTH_FOR_ICON = 360;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({initialEmail, onCodeSent}: EmailStepProps) {
  const showsIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON;
  const [startSignIn] = useStartSignInMutation();
  const [completeSignIn, isCompleting] = useSave(useCompleteSignIn());
  const form = useForm({
    schema: startSignInSchema,
    initialValues: {email: initialEmail},
    onSubmit: submitEmail,
  });
  const openSsoBrowser = useSsoBrowser(handleSsoResponse);

  async function submitEmail({email}: StartSignInRequest): Promise<void> {
    const returnUrl = createURL(SSO_RETURN_PATH);
    const response = await startSignIn({email, returnUrl}).unwrap();
    if (response.method === 'sso') {
      await openSsoBrowser({...response, email, returnUrl});
    } else {
      onCodeSent(email);
    }
  }

  function handleSsoResponse({attempt, code, error}: SsoResponse): void {
    form.setValues({email: attempt?.email ?? ''});
    if (attempt && code) {
      completeSignIn({email: attempt.email, deviceSecret: attempt.deviceSecret, code});
    } else {
      form.setStatus(getSsoErrorMessage(error));
    }
  }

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
        onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
      />
      {isCompleting ? (
        <Button label="Signing you in" isBusy />
      ) : (
        <SubmitButton label="Continue with school account" icon={showsIcon ? school : undefined} />
      )}
      <Text variant="caption" color="muted" align="center">
        We'll take you to your school's sign-in,{'\n'}or email you a code.
      </Text>
    </FormikProvider>
  );
}
