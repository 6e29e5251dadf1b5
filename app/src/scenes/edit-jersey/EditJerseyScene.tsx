import accountOffOutline from '@iconify-icons/mdi/account-off-outline';
import {updateMemberSchema, type TeamMember} from '@pinnie/contract/teams';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Form} from '../../components/forms/Form';
import {NumberField} from '../../components/forms/NumberField';
import {useForm} from '../../components/forms/useForm';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetTeamQuery, useUpdateMemberMutation} from '../../repositories/teams';
import {joinCaption} from '../../utils/text';

function JerseyForm({member: {teamId, userId, jersey}}: {member: TeamMember}) {
  const navigation = useNavigation();
  const [updateMember] = useUpdateMemberMutation();
  const form = useForm({
    schema: updateMemberSchema,
    initialValues: {jersey},
    async onSubmit(request) {
      await updateMember({...request, teamId, userId}).unwrap();
      navigation.goBack();
    },
  });
  return (
    <Form form={form} submitLabel="Save number">
      <NumberField
        autoFocus
        name="jersey"
        label="Jersey number"
        hint="Leave it blank for no number."
      />
    </Form>
  );
}

export default function EditJerseyScene({
  route: {params},
}: StaticScreenProps<{teamId: string; userId: string}>) {
  const query = useGetTeamQuery({teamId: params.teamId});
  const member = query.data?.members.find(({userId}) => userId === params.userId);
  return (
    <Screen
      kind="form"
      title="Set jersey number"
      subtitle={joinCaption(member?.displayName, query.data?.name)}>
      <QueryView query={query} waitsForRefresh>
        {team =>
          member ? (
            <JerseyForm member={member} />
          ) : (
            <EmptyState icon={accountOffOutline} title={`That player isn't on ${team.name}`} />
          )
        }
      </QueryView>
    </Screen>
  );
}
