import {updateTeamSchema, type Team} from '@pinnie/contract/teams';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Form} from '../../components/forms/Form';
import {useForm} from '../../components/forms/useForm';
import {showSuccessToast} from '../../components/overlays/toasts';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {TeamFields} from '../../components/teams/TeamFields';
import {useGetTeamQuery, useUpdateTeamMutation} from '../../repositories/teams';

function EditTeamForm({team: {id, name, openToRequests}}: {team: Team}) {
  const navigation = useNavigation();
  const [updateTeam] = useUpdateTeamMutation();
  const form = useForm({
    schema: updateTeamSchema,
    initialValues: {name, openToRequests},
    async onSubmit(request) {
      await updateTeam({...request, teamId: id}).unwrap();
      showSuccessToast('Saved the team.');
      navigation.goBack();
    },
  });
  return (
    <Form form={form} submitLabel="Save team">
      <TeamFields />
    </Form>
  );
}

export default function EditTeamScene({route: {params}}: StaticScreenProps<{teamId: string}>) {
  return (
    <Screen kind="form" title="Edit team">
      <QueryView query={useGetTeamQuery(params)} waitsForRefresh>
        {team => <EditTeamForm team={team} />}
      </QueryView>
    </Screen>
  );
}
