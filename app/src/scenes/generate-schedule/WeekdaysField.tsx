import {xor} from 'es-toolkit/array';
import moment from 'moment';
import {StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Flex';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {useFormValue} from '../../components/forms/useFormValue';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WeekdaysField() {
  const {value: weekdays, error, setValue} = useFormValue<number[]>('weekdays');
  return (
    <FieldFrame label="Play on" error={error}>
      <Row wrap role="group" aria-label="Play on" style={styles.chips}>
        {ISO_WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            label={moment().isoWeekday(weekday).format('ddd')}
            isSelected={weekdays.includes(weekday)}
            onPress={() => setValue(xor(weekdays, [weekday]))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({chips: {columnGap: 8}});
