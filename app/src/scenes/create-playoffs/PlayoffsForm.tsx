import chevronDown from '@iconify-icons/mdi/chevron-down';
import {createPlayoffsSchema, type PlayoffField} from '@pinnie/contract/brackets';
import type {League} from '@pinnie/contract/leagues';
import {LIMITS} from '@pinnie/contract/limits';
import type {Standing} from '@pinnie/contract/standings';
import {formatCount} from '@pinnie/contract/wording';
import {StackActions, useNavigation} from '@react-navigation/native';
import {range} from 'es-toolkit/math/range';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {Button} from '../../components/Button';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {Form} from '../../components/forms/Form';
import {PickerButton} from '../../components/forms/PickerButton';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {Notice} from '../../components/Notice';
import {ChoiceSheet} from '../../components/overlays/ChoiceSheet';
import {showSuccessToast} from '../../components/overlays/toasts';
import {SeedingField} from '../../components/scheduling/SeedingField';
import type {SeededTeam} from '../../components/scheduling/SeedRow';
import {useCreatePlayoffsMutation} from '../../repositories/seeding';
import {formatOrdinal, formatRecord} from '../../utils/standingsText';
import {joinCaption} from '../../utils/text';
import {ExistingPlayoffs} from './ExistingPlayoffs';

const DEFAULT_TEAM_COUNT = 4;
const TEAM_COUNT_LABEL = 'Who qualifies';

function describeTeam(standing: Standing): SeededTeam {
  const {teamId, teamName, rank, divisionName} = standing;
  return {
    teamId,
    teamName,
    caption: joinCaption(divisionName, formatOrdinal(rank), formatRecord(standing)),
  };
}

export function PlayoffsForm({league, field}: {league: League; field: PlayoffField}) {
  const navigation = useNavigation();
  const [createPlayoffs] = useCreatePlayoffsMutation();
  const {teams, unscoredGameCount, existingPlayoffs} = field;
  const listTopTeamIds = (count: number) => teams.slice(0, count).map(team => team.teamId);

  const form = useForm({
    schema: createPlayoffsSchema,
    initialValues: {
      name: `${league.name} ${existingPlayoffs.length > 0 ? 'Consolation' : 'Playoffs'}`,
      teamIds: listTopTeamIds(DEFAULT_TEAM_COUNT),
    },
    async onSubmit(request) {
      const playoffs = await createPlayoffs({...request, leagueId: league.id}).unwrap();
      showSuccessToast('Created the playoffs.');
      navigation.dispatch(StackActions.replace('SeedBracket', {leagueId: playoffs.id}));
    },
  });
  const {teamIds} = form.values;
  const seedTopTeams = (count: number) => form.setFieldValue('teamIds', listTopTeamIds(count));
  const maxTeamCount = Math.min(teams.length, LIMITS.teamsPerBracket);

  return (
    <Form form={form} submitLabel="Create playoffs">
      {unscoredGameCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unscoredGameCount, 'game has', 'games have')} no result yet, so the standings may still change.`}
        />
      )}
      {existingPlayoffs.length > 0 && <ExistingPlayoffs playoffs={existingPlayoffs} />}
      <TextField name="name" label="Name" autoCapitalize="words" />
      <FieldFrame label={TEAM_COUNT_LABEL}>
        <ChoiceSheet
          label={TEAM_COUNT_LABEL}
          choices={range(2, maxTeamCount + 1).map(value => ({value, label: `Top ${value} teams`}))}
          value={teamIds.length}
          onChange={seedTopTeams}
          renderTrigger={(openSheet, valueText) => (
            <PickerButton
              label={TEAM_COUNT_LABEL}
              valueText={valueText}
              icon={chevronDown}
              onPress={openSheet}
            />
          )}
        />
      </FieldFrame>
      <SeedingField teams={teams.map(describeTeam)} />
      {!isEqual(teamIds, listTopTeamIds(teamIds.length)) && (
        <Notice
          message="These seeds differ from the standings."
          action={
            <Button
              label="Reset"
              variant="link"
              size="small"
              onPress={() => seedTopTeams(teamIds.length)}
            />
          }
        />
      )}
    </Form>
  );
}
