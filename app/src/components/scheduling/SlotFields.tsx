import moment from 'moment';
import {Column, Row} from '../Flex';
import {DateTimeField} from '../forms/DateTimeField';
import {VALUE_FORMATS} from '../forms/dateTimeFormats';
import {TextField} from '../forms/TextField';
import {useFormValue} from '../forms/useFormValue';
import {VenueChips} from './VenueChips';

/** A start time as the pickers hold it, in the device's time zone. */
interface LocalStart {
  day: string;
  time: string;
}

export function splitStartTime(startsAt: string | null): LocalStart {
  if (startsAt === null) {
    return {day: '', time: ''};
  }
  const start = moment(startsAt);
  return {day: start.format(VALUE_FORMATS.date), time: start.format(VALUE_FORMATS.time)};
}

export function joinStartTime({day, time}: LocalStart): string {
  return moment(`${day}T${time}`).toISOString();
}

/** The `day`, `time` and `venue` fields of a form that posts or moves a game. */
export function SlotFields() {
  const venue = useFormValue<string>('venue');
  return (
    <>
      <Row gap={12} align="flex-start">
        <DateTimeField grow name="day" mode="date" label="Date" />
        <DateTimeField grow name="time" mode="time" label="Start time" />
      </Row>
      <Column gap={4}>
        <TextField name="venue" label="Venue" autoCapitalize="words" />
        <VenueChips selectedVenues={[venue.value]} onPress={venue.setValue} />
      </Column>
    </>
  );
}
