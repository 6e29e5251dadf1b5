import accountGroupOutline from '@iconify-icons/mdi/account-group-outline';
import calendarRange from '@iconify-icons/mdi/calendar-range';
import formatListNumbered from '@iconify-icons/mdi/format-list-numbered';
import {createLeagueSchema, LEAGUE_TYPES, type CreateLeagueRequest} from '@pinnie/contract/leagues';
import {LIMITS} from '@pinnie/contract/limits';
import type {Sport} from '@pinnie/contract/sports';
import {Column, Row} from '../../components/Flex';
import {DateTimeField} from '../../components/forms/DateTimeField';
import {Form} from '../../components/forms/Form';
import {NumberField} from '../../components/forms/NumberField';
import {SelectField} from '../../components/forms/SelectField';
import {TextField} from '../../components/forms/TextField';
import {TextListField} from '../../components/forms/TextListField';
import {useForm} from '../../components/forms/useForm';
import {LEAGUE_TYPE_LABELS} from '../../components/leagues/leagueText';
import {Section} from '../../components/Section';

const TYPE_CHOICES = LEAGUE_TYPES.map(type => ({value: type, label: LEAGUE_TYPE_LABELS[type]}));

const STATUS_CHOICES = [
  {value: 'registration', label: 'Everyone'},
  {value: 'draft', label: 'Admins (draft)'},
];

interface LeagueFormProps {
  sports: Sport[];
  initialValues: CreateLeagueRequest;
  isNew?: boolean;
  onSubmit(request: CreateLeagueRequest): Promise<void>;
}

function StandingsFields() {
  return (
    <Section title="Standings" icon={formatListNumbered}>
      <Column gap={12}>
        <Row gap={12} align="flex-start">
          <NumberField name="pointsWin" label="Win points" grow />
          <NumberField name="pointsTie" label="Tie points" grow />
          <NumberField name="pointsLoss" label="Loss points" grow />
        </Row>
        <TextListField
          name="divisions"
          label="Divisions"
          hint="Optional. Each division has its own table."
          itemNoun="division"
          blankItem={{name: ''}}
          textKey="name"
          maxCount={LIMITS.divisionsPerLeague}
          autoCapitalize="words"
        />
      </Column>
    </Section>
  );
}

export function LeagueForm({sports, initialValues, isNew, onSubmit}: LeagueFormProps) {
  const form = useForm({
    schema: createLeagueSchema,
    initialValues,
    onSubmit: request =>
      onSubmit(request.type === 'league' ? request : {...request, divisions: []}),
  });
  const {values, errors} = form;
  // A tournament has no standings, but a hidden field must not block saving with its error.
  const hasStandingsError = Boolean(
    errors.pointsWin ?? errors.pointsTie ?? errors.pointsLoss ?? errors.divisions,
  );

  return (
    <Form form={form} submitLabel={isNew ? `Create ${values.type}` : 'Save changes'}>
      <SelectField
        name="type"
        label="Type"
        hint={
          values.type === 'league'
            ? 'A season of games, with standings.'
            : 'A single-elimination bracket.'
        }
        choices={TYPE_CHOICES}
        appearance="segments"
      />
      <TextField name="name" label="Name" autoCapitalize="words" />
      <Row gap={12} align="flex-start">
        <SelectField
          name="sport"
          label="Sport"
          choices={sports.map(({name}) => ({value: name, label: name}))}
          grow
        />
        <TextField name="season" label="Season" autoCapitalize="words" grow />
      </Row>
      <Section title="Registration" icon={calendarRange}>
        <Column gap={12}>
          <Row gap={12} align="flex-start">
            <DateTimeField name="regOpens" label="First day" mode="date" grow />
            <DateTimeField name="regCloses" label="Last day" mode="date" grow />
          </Row>
          {isNew && (
            <SelectField
              name="status"
              label="Who can see it"
              choices={STATUS_CHOICES}
              appearance="segments"
            />
          )}
        </Column>
      </Section>
      <Section title="Teams and games" icon={accountGroupOutline}>
        <Column gap={12}>
          <Row gap={12} align="flex-start">
            <NumberField name="rosterMin" label="Roster minimum" grow />
            <NumberField name="rosterMax" label="Roster maximum" grow />
          </Row>
          <Row gap={12} align="flex-start">
            <NumberField name="maxTeams" label="Team limit" grow />
            <NumberField name="gameMinutes" label="Minutes per game" grow />
          </Row>
        </Column>
      </Section>
      {(values.type === 'league' || hasStandingsError) && <StandingsFields />}
    </Form>
  );
}
