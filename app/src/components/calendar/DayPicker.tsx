import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import moment, {weekdaysShort} from 'moment';
import {ErrorBoundary} from 'react-error-boundary';
import {getLocalDay} from '../../utils/time';
import {Column, Row} from '../Flex';
import {IconButton} from '../IconButton';
import {createLazyComponent} from '../screen/createLazyComponent';
import {Text} from '../Text';
import {DayCell, type DaySelection} from './DayCell';

const MonthGrid = createLazyComponent(
  () => import('./MonthGrid'),
  () => null,
);

export type CalendarPeriod = 'week' | 'month';

function WeekRow(selection: DaySelection) {
  return (
    <Row>
      {weekdaysShort().map((name, index) => (
        <Column key={name} grow>
          <DayCell day={getLocalDay(moment(selection.selectedDay).day(index))} {...selection} />
        </Column>
      ))}
    </Row>
  );
}

export function DayPicker({period, ...selection}: DaySelection & {period: CalendarPeriod}) {
  const {selectedDay, gameDays, onSelectDay} = selection;

  /** Selects the first game day of the adjacent period, or its first day if it has no games. */
  function shiftPeriod(offset: number) {
    const start = moment(selectedDay).add(offset, period).startOf(period);
    onSelectDay([...gameDays].find(day => start.isSame(day, period)) ?? getLocalDay(start));
  }

  const weekRow = <WeekRow {...selection} />;
  return (
    <Column>
      <Row>
        <IconButton
          icon={chevronLeft}
          label={`Previous ${period}`}
          variant="link"
          onPress={() => shiftPeriod(-1)}
        />
        <Text variant="bodyStrong" align="center" grow>
          {moment(selectedDay).format('MMMM YYYY')}
        </Text>
        <IconButton
          icon={chevronRight}
          label={`Next ${period}`}
          variant="link"
          onPress={() => shiftPeriod(1)}
        />
      </Row>
      <Row aria-hidden>
        {weekdaysShort().map(name => (
          <Text
            key={name}
            variant="small"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.5}
            grow>
            {name}
          </Text>
        ))}
      </Row>
      {period === 'week' ? (
        weekRow
      ) : (
        <ErrorBoundary fallback={weekRow}>
          <MonthGrid {...selection} />
        </ErrorBoundary>
      )}
    </Column>
  );
}
