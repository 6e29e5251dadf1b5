import calendarOutline from '@iconify-icons/mdi/calendar-outline';
import mapMarkerOutline from '@iconify-icons/mdi/map-marker-outline';
import whistleOutline from '@iconify-icons/mdi/whistle-outline';
import type {LeagueType} from '@pinnie/contract/leagues';
import {LIMITS} from '@pinnie/contract/limits';
import {compact} from 'es-toolkit/array/compact';
import {xor} from 'es-toolkit/array/xor';
import {useFormikContext} from 'formik';
import moment from 'moment';
import {Column, Row} from '../../components/Flex';
import {DateTimeField} from '../../components/forms/DateTimeField';
import {VALUE_FORMATS} from '../../components/forms/dateTimeFormats';
import {NumberField} from '../../components/forms/NumberField';
import {SelectField} from '../../components/forms/SelectField';
import {TextListField} from '../../components/forms/TextListField';
import {useFormValue} from '../../components/forms/useFormValue';
import {Notice} from '../../components/Notice';
import {useSchoolClock} from '../../components/scheduling/useSchoolClock';
import {VenueChips} from '../../components/scheduling/VenueChips';
import {Section} from '../../components/Section';
import {useNow} from '../../utils/useNow';
import type {PlanFormValues} from './planFormValues';
import {WeekdaysField} from './WeekdaysField';

const CYCLE_CHOICES = [
  {value: 1, label: 'Once'},
  {value: 2, label: 'Twice'},
];

/** Suggests the time at which the last listed game would end. */
function getNextStartTime({times, gameMinutes}: PlanFormValues): string {
  const lastTime = times.at(-1);
  return lastTime
    ? moment(lastTime, VALUE_FORMATS.time).add(gameMinutes, 'minutes').format(VALUE_FORMATS.time)
    : '';
}

function StartTimesField() {
  const getSchoolTime = useSchoolClock();
  const now = useNow();
  const {values} = useFormikContext<PlanFormValues>();
  const isInSchoolZone = getSchoolTime(now).isSame(now, 'minute');
  return (
    <TextListField
      name="times"
      label="Start times"
      hint={isInSchoolZone ? undefined : "Enter campus time. The preview shows this device's time."}
      itemNoun="start time"
      pickerMode="time"
      blankItem={getNextStartTime(values)}
      maxCount={LIMITS.startTimesPerPlan}
    />
  );
}

function VenuesField() {
  const {value: venues, setValue} = useFormValue<string[]>('venues');
  return (
    <Column gap={4}>
      <TextListField
        name="venues"
        label="Venues"
        itemNoun="venue"
        autoCapitalize="words"
        blankItem=""
        maxCount={LIMITS.venuesPerPlan}
      />
      <VenueChips
        selectedVenues={venues}
        onPress={venue => setValue(xor(compact(venues), [venue]))}
      />
    </Column>
  );
}

export function PlanFields({leagueType}: {leagueType: LeagueType}) {
  return (
    <>
      {leagueType === 'tournament' && (
        <Notice message="Every game that hasn't begun gets a time and venue, round by round. This replaces any that you set before." />
      )}
      <Section title="Days" icon={calendarOutline}>
        <Column gap={12}>
          <Row gap={12} align="flex-start">
            <DateTimeField grow name="firstDay" mode="date" label="First day" />
            <DateTimeField
              grow
              isClearable
              name="lastDay"
              mode="date"
              label="Last day (optional)"
            />
          </Row>
          <WeekdaysField />
          <TextListField
            name="skipDays"
            label="Holidays and breaks"
            itemNoun="day to skip"
            pickerMode="date"
            blankItem=""
            maxCount={LIMITS.daysPerPlan}
          />
        </Column>
      </Section>
      <Section title="Times and venues" icon={mapMarkerOutline}>
        <Column gap={12}>
          <StartTimesField />
          <VenuesField />
        </Column>
      </Section>
      <Section title="Games" icon={whistleOutline}>
        <Column gap={12}>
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
        </Column>
      </Section>
    </>
  );
}
