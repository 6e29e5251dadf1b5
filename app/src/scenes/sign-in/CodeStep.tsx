import {createSessionSchema} from '@pinnie/contract/accounts';
import {LIMITS} from '@pinnie/contract/limits';
import {FormikProvider} from 'formik';
import {useEffect} from 'react';
import {BackHandler, Platform, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Flex';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {useSave} from '../../components/forms/useSave';
import {Text} from '../../components/Text';
import {useStartSignInMutation} from '../../repositories/signIn';
import {FONTS} from '../../styles/typography';
import {formatEmail} from '../../utils/formatEmail';
import {useCompleteSignIn} from './useCompleteSignIn';

/** Sign-in renders outside the navigator, so Android's back button would otherwise exit the app. */
function useAndroidBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export function CodeStep({email, onBack}: {email: string; onBack(): void}) {
  const [startSignIn, {isSuccess: isResent}] = useStartSignInMutation();
  const form = useForm({
    schema: createSessionSchema,
    initialValues: {email, code: ''},
    onSubmit: useCompleteSignIn(),
  });
  const [resendCode, isResending] = useSave(async () => {
    await startSignIn({email}).unwrap();
    form.resetForm();
  });
  useAndroidBackButton(onBack);

  return (
    <FormikProvider value={form}>
      <Text aria-live="polite" color="muted">
        {isResent
          ? 'We sent a new code to '
          : `Enter the ${LIMITS.signInCodeLength}-digit code we sent to `}
        <Text variant="bodyStrong">{formatEmail(email)}</Text>.
      </Text>
      <TextField
        name="code"
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
      />
      <SubmitButton label="Sign in" />
      <Row justify="space-between" wrap>
        <Button label="Use another email" variant="link" size="small" onPress={onBack} />
        <Button
          label="Send a new code"
          variant="link"
          size="small"
          isBusy={isResending}
          onPress={resendCode}
        />
      </Row>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: 8,
    fontFamily: FONTS.numeral,
    fontSize: 28,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
