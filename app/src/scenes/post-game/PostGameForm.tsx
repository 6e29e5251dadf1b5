import type {EligibleTeam} from '@pinnie/contract/brackets';
import {postGameSchema, slotFormSchema} from '@pinnie/contract/scheduling';
import {useNavigation} from '@react-navigation/native';
import {Form} from '../../components/forms/Form';
import {SelectField} from '../../components/forms/SelectField';
import {useForm} from '../../components/forms/useForm';
import {showSuccessToast} from '../../components/overlays/toasts';
import {joinStartTime, SlotFields} from '../../components/scheduling/SlotFields';
import {useClashOverride} from '../../components/scheduling/useClashOverride';
import {usePostGameMutation} from '../../repositories/scheduling';
import {joinCaption} from '../../utils/text';

const formSchema = postGameSchema.pick(['homeTeamId', 'awayTeamId']).concat(slotFormSchema);

export function PostGameForm({leagueId, teams}: {leagueId: string; teams: EligibleTeam[]}) {
  const navigation = useNavigation();
  const [postGame] = usePostGameMutation();
  const sendWithOverride = useClashOverride();
  const form = useForm({
    schema: formSchema,
    initialValues: {homeTeamId: undefined, awayTeamId: undefined, day: '', time: '', venue: ''},
    async onSubmit({day, time, ...fields}) {
      const request = {...fields, leagueId, startsAt: joinStartTime({day, time})};
      if (await sendWithOverride(allowClash => postGame({...request, allowClash}).unwrap())) {
        showSuccessToast('Posted the game.');
        navigation.goBack();
      }
    },
  });

  const choices = teams
    .map(team => ({value: team.teamId, label: joinCaption(team.teamName, team.divisionName)}))
    .sort((first, second) => first.label.localeCompare(second.label));

  return (
    <Form form={form} submitLabel="Post game">
      <SelectField name="homeTeamId" label="Home team" choices={choices} />
      <SelectField name="awayTeamId" label="Away team" choices={choices} />
      <SlotFields />
    </Form>
  );
}
