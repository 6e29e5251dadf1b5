import moment from 'moment';
import {View} from 'react-native';
import {RADIUS} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {formatLongDay, getLocalDay} from '../../utils/time';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

export interface DaySelection {
  selectedDay: string;
  gameDays: ReadonlySet<string>;
  onSelectDay(day: string): void;
}

export function DayCell({day, selectedDay, gameDays, onSelectDay}: DaySelection & {day: string}) {
  const styles = useStyles();
  const isSelected = day === selectedDay;
  const hasGames = gameDays.has(day);
  const unselectedColor = day === getLocalDay() ? 'primary' : 'text';
  const label = [formatLongDay(day), hasGames && 'has games', isSelected && 'selected']
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onSelectDay(day)} style={styles.cell}>
      <View
        style={[
          styles.circle,
          day === getLocalDay() && styles.today,
          isSelected && styles.selected,
        ]}>
        <Text
          variant="bodyStrong"
          color={isSelected ? 'onFill' : unselectedColor}
          maxFontSizeMultiplier={1.3}>
          {moment(day).date()}
        </Text>
      </View>
      <View style={[styles.dot, hasGames && styles.markedDot]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  cell: {alignSelf: 'stretch', alignItems: 'center', gap: 2, paddingVertical: 1},
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: {backgroundColor: palette.primaryTint},
  selected: {backgroundColor: palette.primaryFill},
  dot: {width: 6, height: 6, borderRadius: RADIUS.pill},
  markedDot: {backgroundColor: palette.accent},
}));
