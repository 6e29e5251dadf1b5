import {welcomeSchema, type School} from '@pinnie/contract/accounts';
import {FormikProvider} from 'formik';
import {Button} from '../../components/Button';
import {Column} from '../../components/Flex';
import {DisplayNameField} from '../../components/forms/DisplayNameField';
import {SelectField} from '../../components/forms/SelectField';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {useForm} from '../../components/forms/useForm';
import {useSave} from '../../components/forms/useSave';
import {EntryScreen} from '../../components/screen/EntryScreen';
import {QueryView} from '../../components/screen/QueryView';
import {Text} from '../../components/Text';
import {signOut} from '../../managers/session';
import {useStoreDispatch} from '../../redux/hooks';
import {useCurrentUser, useUpdateCurrentUserMutation} from '../../repositories/currentUser';
import {useListSchoolsQuery} from '../../repositories/signIn';
import {formatEmail} from '../../utils/formatEmail';

function WelcomeForm({schools}: {schools: School[]}) {
  const {schoolId} = useCurrentUser();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  // An admin whom the operator appointed already has a school.
  const choices = schools
    .filter(school => !schoolId || school.id === schoolId)
    .map(({id, name}) => ({value: id, label: name}));
  const hasSeveralChoices = choices.length > 1;
  const form = useForm({
    schema: welcomeSchema,
    initialValues: {schoolId: hasSeveralChoices ? undefined : choices[0]?.value, displayName: ''},
    onSubmit: request => updateCurrentUser(request).unwrap(),
  });
  return (
    <FormikProvider value={form}>
      <SelectField
        name="schoolId"
        label="School"
        hint={hasSeveralChoices ? "You can't change this later." : undefined}
        choices={choices}
      />
      <DisplayNameField />
      <SubmitButton label="Get started" />
    </FormikProvider>
  );
}

export default function WelcomeScene() {
  const {email} = useCurrentUser();
  const dispatch = useStoreDispatch();
  const [runSignOut, isSigningOut] = useSave(() => dispatch(signOut()));
  return (
    <EntryScreen title="Welcome">
      <QueryView query={useListSchoolsQuery()}>
        {schools => <WelcomeForm schools={schools} />}
      </QueryView>
      <Column>
        <Text variant="caption" color="muted" align="center">
          Signed in as {formatEmail(email)}
        </Text>
        <Button
          label="Sign out"
          variant="link"
          size="small"
          isBusy={isSigningOut}
          onPress={runSignOut}
        />
      </Column>
    </EntryScreen>
  );
}
