import {updateUserSchema, type School} from '@pinnie/contract/accounts';
import {FormikProvider} from 'formik';
import {SelectField} from '../../components/forms/SelectField';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {EntryScreen} from '../../components/screen/EntryScreen';
import {QueryView} from '../../components/screen/QueryView';
import {useCurrentUser, useUpdateCurrentUserMutation} from '../../repositories/currentUser';
import {useListSchoolsQuery} from '../../repositories/signIn';

function WelcomeForm({schools}: {schools: School[]}) {
  const user = useCurrentUser();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const form = useForm({
    schema: updateUserSchema,
    initialValues: {schoolId: user.schoolId ?? schools[0]?.id, displayName: ''},
    onSubmit: request => updateCurrentUser(request).unwrap(),
  });
  return (
    <FormikProvider value={form}>
      <SelectField
        name="schoolId"
        label="School"
        choices={schools.map(({id, name}) => ({value: id, label: name}))}
      />
      <TextField
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label="Get started" />
    </FormikProvider>
  );
}

export default function WelcomeScene() {
  return (
    <EntryScreen title="Welcome">
      <QueryView query={useListSchoolsQuery()}>
        {schools => <WelcomeForm schools={schools} />}
      </QueryView>
    </EntryScreen>
  );
}
