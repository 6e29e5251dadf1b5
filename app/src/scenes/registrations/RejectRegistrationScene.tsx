import helpCircleOutline from '@iconify-icons/mdi/help-circle-outline';
import {updateRegistrationSchema} from '@pinnie/contract/registrations';
import type {RegisteredEntry} from '@pinnie/contract/teams';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {showSuccessToast} from '../../components/overlays/toasts';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {
  useListRegistrationsQuery,
  useUpdateRegistrationMutation,
} from '../../repositories/registrations';
import {joinCaption} from '../../utils/text';

function RejectionForm({entry: {registrationId, teamName}}: {entry: RegisteredEntry}) {
  const navigation = useNavigation();
  const [updateRegistration] = useUpdateRegistrationMutation();
  const form = useForm({
    schema: updateRegistrationSchema,
    initialValues: {status: 'rejected', reason: ''},
    async onSubmit(request) {
      await updateRegistration({...request, registrationId}).unwrap();
      showSuccessToast(`Rejected ${teamName}.`);
      navigation.goBack();
    },
  });
  return (
    <Form form={form} submitLabel="Reject registration" isDestructive>
      <TextField
        multiline
        name="reason"
        label="Reason (optional)"
        hint="The team reads this, and can register again while registration is open."
      />
    </Form>
  );
}

export default function RejectRegistrationScene({
  route: {params},
}: StaticScreenProps<{leagueId: string; registrationId: string}>) {
  const query = useListRegistrationsQuery(params.leagueId);
  const entry = query.data?.find(({registrationId}) => registrationId === params.registrationId);
  return (
    <Screen
      kind="form"
      title="Reject registration"
      subtitle={joinCaption(entry?.teamName, entry?.leagueName)}>
      <QueryView query={query} waitsForRefresh>
        {() =>
          entry ? (
            <RejectionForm entry={entry} />
          ) : (
            <EmptyState
              icon={helpCircleOutline}
              title="We couldn't find that registration"
              message="Its team may have been deleted."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
