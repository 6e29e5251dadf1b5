import {updateRegistrationSchema} from '@pinnie/contract/registrations';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {showSuccessToast} from '../../components/overlays/toasts';
import {Screen} from '../../components/screen/Screen';
import {
  useListRegistrationsQuery,
  useUpdateRegistrationMutation,
} from '../../repositories/registrations';
import {joinCaption} from '../../utils/text';

export default function RejectRegistrationScene({
  route: {params},
}: StaticScreenProps<{leagueId: string; registrationId: string}>) {
  const {leagueId, registrationId} = params;
  const navigation = useNavigation();
  const {data: entries} = useListRegistrationsQuery(leagueId);
  const entry = entries?.find(candidate => candidate.registrationId === registrationId);
  const [updateRegistration] = useUpdateRegistrationMutation();
  const form = useForm({
    schema: updateRegistrationSchema,
    initialValues: {status: 'rejected', reason: ''},
    async onSubmit(request) {
      await updateRegistration({...request, registrationId}).unwrap();
      showSuccessToast('Registration rejected');
      navigation.goBack();
    },
  });
  return (
    <Screen
      kind="form"
      title="Reject registration"
      subtitle={joinCaption(entry?.teamName, entry?.leagueName)}>
      <Form form={form} submitLabel="Reject registration" isDestructive>
        <TextField
          multiline
          name="reason"
          label="Reason (optional)"
          hint="The team reads this, and can register again while registration is open."
        />
      </Form>
    </Screen>
  );
}
