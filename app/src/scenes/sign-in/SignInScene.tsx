import {use, useState} from 'react';
import {EntryScreen} from '../../components/screen/EntryScreen';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {SignInExtrasContext} from './SignInExtrasContext';

export default function SignInScene() {
  const {SignInExtras} = use(SignInExtrasContext);
  const [codeEmail, setCodeEmail] = useState<string | null>(null);
  return codeEmail ? (
    <EntryScreen title="Check your email">
      <CodeStep email={codeEmail} onBack={() => setCodeEmail(null)} />
    </EntryScreen>
  ) : (
    <EntryScreen title="Sign in">
      <EmailStep onCodeSent={setCodeEmail} />
      {SignInExtras && <SignInExtras />}
    </EntryScreen>
  );
}
