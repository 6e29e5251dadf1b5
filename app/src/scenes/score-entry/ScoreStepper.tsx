import minus from '@iconify-icons/mdi/minus';
import plus from '@iconify-icons/mdi/plus';
import {LIMITS} from '@pinnie/contract/limits';
import {selectionAsync} from 'expo-haptics';
import {StyleSheet} from 'react-native';
import {Crest} from '../../components/Crest';
import {Column, Row} from '../../components/Flex';
import {FieldError} from '../../components/forms/FieldFrame';
import {NumberInput} from '../../components/forms/NumberInput';
import {useFormValue} from '../../components/forms/useFormValue';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {FONTS} from '../../styles/typography';
import type {GameSide} from '../../utils/gameSides';
import {capitalizeFirst} from '../../utils/text';

export function ScoreStepper({side, teamId, name, autoFocus}: GameSide & {autoFocus: boolean}) {
  const {value, error, setValue} = useFormValue<number | null>(`${side}Score`);

  /** From blank, plus gives 1 and minus gives 0. */
  function stepScore(step: number) {
    selectionAsync();
    setValue(Math.min(LIMITS.score, Math.max(0, (value ?? 0) + step)));
  }

  return (
    <Column gap={4} style={styles.container}>
      <Row gap={8} justify="center" wrap>
        <Row gap={8} style={styles.team}>
          <Crest teamId={teamId} name={name} />
          <Column grow>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" color="muted">
              {capitalizeFirst(side)}
            </Text>
          </Column>
        </Row>
        <Row gap={6}>
          <IconButton
            icon={minus}
            label={`Decrease ${name}`}
            variant="secondary"
            onPress={() => stepScore(-1)}
            style={styles.stepButton}
          />
          <NumberInput
            aria-label={`${name} score`}
            value={value}
            onChange={setValue}
            isInvalid={Boolean(error)}
            autoFocus={autoFocus}
            allowFontScaling={false}
            boxStyle={styles.inputBox}
            style={styles.input}
          />
          <IconButton
            icon={plus}
            label={`Increase ${name}`}
            variant="secondary"
            onPress={() => stepScore(1)}
            style={styles.stepButton}
          />
        </Row>
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {paddingVertical: 12},
  team: {flexGrow: 1, flexBasis: 130},
  stepButton: {width: 48, height: 48},
  inputBox: {width: 76, height: 76, paddingHorizontal: 0},
  input: {paddingVertical: 0, fontFamily: FONTS.numeral, fontSize: 46, textAlign: 'center'},
});
