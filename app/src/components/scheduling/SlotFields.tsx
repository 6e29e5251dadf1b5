import {useFormikContext} from 'formik';
import moment, {type Moment} from 'moment';
import {formatShortDateTime} from '../../utils/time';
import {Column, Row} from '../Flex';
import {DateTimeField} from '../forms/DateTimeField';
import {VALUE_FORMATS} from '../forms/dateTimeFormats';
import {TextField} from '../forms/TextField';
import {useFormValue} from '../forms/useFormValue';
import {Notice} from '../Notice';
import {useSchoolClock} from './useSchoolClock';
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

function parseLocalStart({day, time}: LocalStart): Moment {
  return moment(`${day} ${time}`, `${VALUE_FORMATS.date} ${VALUE_FORMATS.time}`, true);
}

export function joinStartTime(start: LocalStart): string {
  return parseLocalStart(start).toISOString();
}

/** Shows the chosen start on the school's clock, when that differs from the device's. */
function SchoolTimeNotice() {
  const getSchoolTime = useSchoolClock();
  const {values} = useFormikContext<LocalStart>();
  const start = parseLocalStart(values);
  if (!start.isValid() || getSchoolTime(start).isSame(start, 'minute')) {
    return null;
  }
  return (
    <Notice
      message={`This is your device's time. On campus it is ${formatShortDateTime(getSchoolTime(start))}.`}
    />
  );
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
      <SchoolTimeNotice />
      <Column gap={4}>
        <TextField name="venue" label="Venue" autoCapitalize="words" />
        <VenueChips selectedVenues={[venue.value]} onPress={venue.setValue} />
      </Column>
    </>
  );
}
