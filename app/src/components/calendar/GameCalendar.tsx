import calendarBlankOutline from '@iconify-icons/mdi/calendar-blank-outline';
import type {Game} from '@pinnie/contract/games';
import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, SCREEN_PADDING} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {formatShortDay, getLocalDay} from '../../utils/time';
import {Button} from '../Button';
import {Column, Row} from '../Flex';
import {GameCard} from '../games/GameCard';
import {GroupHeading} from '../GroupHeading';
import {ListBody} from '../screen/Body';
import {EmptyState} from '../screen/EmptyState';
import {SegmentedControl} from '../SegmentedControl';
import {buildAgenda, findOpeningDay, formatDayHeading} from './agenda';
import {DayPicker, type CalendarPeriod} from './DayPicker';

const PERIOD_CHOICES = [
  {value: 'week', label: 'Week'},
  {value: 'month', label: 'Month'},
] as const;

interface GameCalendarProps {
  /** Ordered by start time, with unscheduled games last. */
  games: Game[];
  showsLeague?: boolean;
  filter?: ReactNode;
}

/** A week or month picker above the games from the selected day onward. */
export function GameCalendar({games, showsLeague, filter}: GameCalendarProps) {
  const styles = useStyles();
  const [period, setPeriod] = useState<CalendarPeriod>('week');
  const [pickedDay, setPickedDay] = useState<string | null>(null);

  const agenda = useMemo(() => buildAgenda(games), [games]);
  const gameDays = new Set(agenda.flatMap(entry => entry.day ?? []));
  const selectedDay = pickedDay ?? findOpeningDay([...gameDays], getLocalDay());
  const entries = agenda.filter(({day}) => day === null || day >= selectedDay);

  return (
    <ListBody
      data={entries}
      keyExtractor={entry => entry.game.id}
      ListHeaderComponent={
        <View style={styles.picker}>
          <Row gap={8} style={styles.toolbar}>
            <Column grow>
              <SegmentedControl
                label="Calendar view"
                choices={PERIOD_CHOICES}
                value={period}
                onChange={setPeriod}
              />
            </Column>
            {filter}
            <Button
              label="Today"
              variant="link"
              size="small"
              onPress={() => setPickedDay(getLocalDay())}
            />
          </Row>
          <DayPicker
            period={period}
            selectedDay={selectedDay}
            gameDays={gameDays}
            onSelectDay={setPickedDay}
          />
        </View>
      }
      renderItem={({item: {game, day}, index}) => (
        <>
          {entries[index - 1]?.day !== day && <GroupHeading title={formatDayHeading(day)} />}
          <GameCard game={game} showsLeague={showsLeague} />
        </>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={calendarBlankOutline}
          title={`No games from ${formatShortDay(selectedDay)} on`}
          action={
            <Button
              label="Show the nearest games"
              variant="secondary"
              onPress={() => setPickedDay(null)}
            />
          }
        />
      }
    />
  );
}

const useStyles = createThemedStyles(palette => ({
  picker: {
    marginTop: -SCREEN_PADDING,
    marginHorizontal: -SCREEN_PADDING,
    paddingHorizontal: 6,
    paddingBottom: 8,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  toolbar: {paddingHorizontal: 10, paddingTop: 12},
}));
