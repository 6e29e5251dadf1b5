import {use, useState} from 'react';
import {EntryScreen} from '../../components/screen/EntryScreen';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {SignInExtrasContext} from './SignInExtrasContext';

export default function SignInScene() {
  const {SignInExtras} = use(SignInExtrasContext);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <EntryScreen title="Check your email">
      <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
    </EntryScreen>
  ) : (
    <EntryScreen title="Sign in">
      <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      {SignInExtras && <SignInExtras />}
    </EntryScreen>
  );
}
