import {xor} from 'es-toolkit/array/xor';
import moment from 'moment';
import {View} from 'react-native';
import {Row} from '../../components/Flex';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {useFormValue} from '../../components/forms/useFormValue';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {MIN_TARGET_SIZE, RADIUS} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {useIsNarrowWindow} from '../../styles/useIsNarrowWindow';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WeekdaysField() {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const {value: weekdays, error, setValue} = useFormValue<number[]>('weekdays');
  return (
    <FieldFrame label="Play on" error={error}>
      <Row wrap role="group" aria-label="Play on" style={styles.row}>
        {ISO_WEEKDAYS.map(weekday => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => setValue(xor(weekdays, [weekday]))}
              style={[styles.target, isNarrow && styles.narrowTarget]}>
              <View style={[styles.day, isSelected && styles.selected]}>
                <Text
                  variant={isSelected ? 'captionStrong' : 'caption'}
                  color={isSelected ? 'onFill' : 'text'}>
                  {moment().isoWeekday(weekday).format('ddd')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {margin: -2},
  target: {minWidth: '14.28%', padding: 2},
  // Seven targets of the minimum size do not fit one row of a narrow window.
  narrowTarget: {minWidth: '25%'},
  day: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selected: {borderColor: palette.primary, backgroundColor: palette.primaryFill},
}));
