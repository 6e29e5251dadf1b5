import {Calendar, type CalendarProps, type DateData} from 'react-native-calendars';
import {usePalette} from '../../styles/theme';
import {createRequiredContext} from '../../utils/createRequiredContext';
import {DayCell, type DaySelection} from './DayCell';

// The calendar memoizes its days, so they read the selection from a context rather than props.
const [SelectionContext, useSelection] = createRequiredContext<DaySelection>('SelectionContext');

function MonthDay({date}: {date?: DateData}) {
  const selection = useSelection();
  return date && <DayCell day={date.dateString} {...selection} />;
}

/** `DayPicker` draws one header for both the week and the month. */
function EmptyHeader() {
  return null;
}

const UNPADDED: CalendarProps['style'] = {paddingLeft: 0, paddingRight: 0};

export default function MonthGrid(selection: DaySelection) {
  const palette = usePalette();
  return (
    <SelectionContext value={selection}>
      <Calendar
        initialDate={selection.selectedDay}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={MonthDay}
        style={UNPADDED}
        theme={{calendarBackground: palette.transparent, weekVerticalMargin: 0}}
      />
    </SelectionContext>
  );
}
