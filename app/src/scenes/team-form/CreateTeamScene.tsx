import {createTeamSchema} from '@pinnie/contract/teams';
import {StackActions, useNavigation} from '@react-navigation/native';
import {Form} from '../../components/forms/Form';
import {useForm} from '../../components/forms/useForm';
import {Screen} from '../../components/screen/Screen';
import {NEW_TEAM_VALUES, TeamFields} from '../../components/teams/TeamFields';
import {useCreateTeamMutation} from '../../repositories/teams';

export default function CreateTeamScene() {
  const navigation = useNavigation();
  const [createTeam] = useCreateTeamMutation();
  const form = useForm({
    schema: createTeamSchema,
    initialValues: NEW_TEAM_VALUES,
    async onSubmit(request) {
      const team = await createTeam(request).unwrap();
      navigation.dispatch(StackActions.replace('Team', {teamId: team.id}));
    },
  });
  return (
    <Screen kind="form" title="New team" subtitle="You'll be its captain">
      <Form form={form} submitLabel="Create team">
        <TeamFields autoFocus />
      </Form>
    </Screen>
  );
}
