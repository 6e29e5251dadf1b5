import calendarOutline from '@iconify-icons/mdi/calendar-outline';
import mapMarkerOutline from '@iconify-icons/mdi/map-marker-outline';
import whistleOutline from '@iconify-icons/mdi/whistle-outline';
import type {LeagueType} from '@pinnie/contract/leagues';
import {compact, xor} from 'es-toolkit/array';
import {useFormikContext} from 'formik';
import moment from 'moment';
import {Row} from '../../components/Flex';
import {DateTimeField} from '../../components/forms/DateTimeField';
import {VALUE_FORMATS} from '../../components/forms/dateTimeFormats';
import {DateTimeInput} from '../../components/forms/DateTimeInput';
import {Input} from '../../components/forms/Input';
import {NumberField} from '../../components/forms/NumberField';
import {SelectField} from '../../components/forms/SelectField';
import {useFormValue} from '../../components/forms/useFormValue';
import {Notice} from '../../components/Notice';
import {VenueChips} from '../../components/scheduling/VenueChips';
import {Section} from '../../components/Section';
import {useCurrentUser} from '../../repositories/currentUser';
import {ListField} from './ListField';
import type {PlanFormValues} from './planFormValues';
import {WeekdaysField} from './WeekdaysField';

const CYCLE_CHOICES = [
  {value: 1, label: 'Once'},
  {value: 2, label: 'Twice'},
];

function StartTimesField() {
  const {schoolTimeZone} = useCurrentUser();
  const {times, gameMinutes} = useFormikContext<PlanFormValues>().values;
  const lastTime = times.at(-1);
  const isInSchoolZone = Intl.DateTimeFormat().resolvedOptions().timeZone === schoolTimeZone;
  return (
    <ListField
      name="times"
      label={isInSchoolZone ? 'Start times' : 'Start times, in campus time'}
      itemLabel="Start time"
      newItem={
        lastTime &&
        moment(lastTime, VALUE_FORMATS.time).add(gameMinutes, 'minutes').format(VALUE_FORMATS.time)
      }
      renderInput={props => <DateTimeInput mode="time" {...props} />}
    />
  );
}

function VenuesField() {
  const {value: venues, setValue} = useFormValue<string[]>('venues');
  return (
    <ListField
      name="venues"
      label="Venues"
      itemLabel="Venue"
      renderInput={({label, onChange, ...props}) => (
        <Input aria-label={label} autoCapitalize="words" onChangeText={onChange} {...props} />
      )}>
      <VenueChips
        selectedVenues={venues}
        onPress={venue => setValue(xor(compact(venues), [venue]))}
      />
    </ListField>
  );
}

export function PlanFields({leagueType}: {leagueType: LeagueType}) {
  return (
    <>
      {leagueType === 'tournament' && (
        <Notice message="Every game that hasn't begun gets a time and venue, round by round. This replaces any that you set before." />
      )}
      <Section title="Days" icon={calendarOutline}>
        <Row gap={12} align="flex-start">
          <DateTimeField grow name="firstDay" mode="date" label="First day" />
          <DateTimeField grow isClearable name="lastDay" mode="date" label="Last day (optional)" />
        </Row>
        <WeekdaysField />
        <ListField
          name="skipDays"
          label="Holidays and breaks"
          itemLabel="Day to skip"
          renderInput={props => <DateTimeInput mode="date" {...props} />}
        />
      </Section>
      <Section title="Times and venues" icon={mapMarkerOutline}>
        <StartTimesField />
        <VenuesField />
      </Section>
      <Section title="Games" icon={whistleOutline}>
        <Row gap={12} align="flex-start">
          <NumberField grow name="gameMinutes" label="Game length" hint="In minutes" />
          <NumberField
            grow
            name="maxGamesPerDay"
            label="Games a day"
            hint="At most, for each team"
          />
        </Row>
        {leagueType === 'league' && (
          <>
            <SelectField
              name="cycleCount"
              label="Teams meet"
              appearance="segments"
              choices={CYCLE_CHOICES}
            />
            <NumberField
              name="roundCount"
              label="Number of rounds"
              hint="Leave it blank to play every round."
            />
          </>
        )}
      </Section>
    </>
  );
}
