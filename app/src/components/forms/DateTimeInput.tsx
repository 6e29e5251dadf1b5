import calendarOutline from '@iconify-icons/mdi/calendar-outline';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {usePalette} from '../../styles/theme';
import {formatTime} from '../../utils/time';
import {Button} from '../Button';
import {Column} from '../Flex';
import {Sheet} from '../overlays/Sheet';
import {VALUE_FORMATS, type DateTimeInputProps} from './dateTimeFormats';
import {PickerButton} from './PickerButton';

/** Opens the platform's picker: a dialog on Android, and a sheet on iOS. */
export function DateTimeInput({
  mode,
  label,
  value,
  isInvalid,
  isClearable,
  onChange,
}: DateTimeInputProps) {
  const palette = usePalette();
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const selected = value ? moment(value, VALUE_FORMATS[mode]) : undefined;

  function commitDate(date: Date) {
    setSheetDate(null);
    onChange(moment(date).format(VALUE_FORMATS[mode]));
  }

  function clearValue() {
    setSheetDate(null);
    onChange('');
  }

  function openPicker() {
    Keyboard.dismiss();
    const initialDate = (selected ?? moment().startOf('hour')).toDate();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        onValueChange: (_event, date) => commitDate(date),
        ...(isClearable && {neutralButton: {label: 'Clear'}, onNeutralButtonPress: clearValue}),
      });
    } else {
      setSheetDate(initialDate);
    }
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={
          selected && (mode === 'date' ? selected.format('MMM D, YYYY') : formatTime(selected))
        }
        icon={mode === 'date' ? calendarOutline : clockOutline}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {sheetDate && (
        <Sheet title={label} onClose={() => setSheetDate(null)}>
          <Column align="center">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={palette.primary}
              value={sheetDate}
              onValueChange={(_event, date) => setSheetDate(date)}
            />
          </Column>
          <Button label="Done" onPress={() => commitDate(sheetDate)} />
          {isClearable && <Button label="Clear" variant="link" onPress={clearValue} />}
        </Sheet>
      )}
    </>
  );
}
