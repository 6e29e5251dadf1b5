import minus from '@iconify-icons/mdi/minus';
import plus from '@iconify-icons/mdi/plus';
import {LIMITS} from '@pinnie/contract/limits';
import {selectionAsync} from 'expo-haptics';
import {StyleSheet} from 'react-native';
import {Crest} from '../../components/Crest';
import {Column, Row} from '../../components/Flex';
import {FieldError} from '../../components/forms/FieldFrame';
import {NumberInput, type NumberInputProps} from '../../components/forms/NumberInput';
import {useFormValue} from '../../components/forms/useFormValue';
import {TeamLine} from '../../components/games/TeamLine';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {FONTS} from '../../styles/typography';
import {useIsNarrowWindow} from '../../styles/useIsNarrowWindow';
import type {GameSide} from '../../utils/gameSides';
import {capitalizeFirst} from '../../utils/text';

interface ScoreStepperProps extends Omit<NumberInputProps, 'value' | 'onChange'> {
  gameSide: GameSide;
}

export function ScoreStepper({gameSide: {side, teamId, name}, ...inputProps}: ScoreStepperProps) {
  const isNarrow = useIsNarrowWindow();
  const {value, error, setValue} = useFormValue<number | null>(`${side}Score`);

  /** From blank, plus gives 1 and minus gives 0. */
  function stepScore(step: number) {
    selectionAsync();
    setValue(Math.min(LIMITS.score, Math.max(0, (value ?? 0) + step)));
  }

  const sideLabel = (
    <Text variant="caption" color="muted">
      {capitalizeFirst(side)}
    </Text>
  );
  return (
    <Column gap={8} style={styles.container}>
      {isNarrow && (
        <TeamLine teamId={teamId} name={name}>
          {sideLabel}
        </TeamLine>
      )}
      <Row gap={8} justify="center">
        {!isNarrow && (
          <Column grow gap={4}>
            <Row gap={8}>
              <Crest teamId={teamId} name={name} size={32} />
              {sideLabel}
            </Row>
            <Text variant="bodyStrong">{name}</Text>
          </Column>
        )}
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
            allowFontScaling={false}
            boxStyle={styles.inputBox}
            style={styles.input}
            {...inputProps}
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
  stepButton: {width: 48, height: 48},
  inputBox: {width: 76, height: 76, paddingHorizontal: 0},
  input: {paddingVertical: 0, fontFamily: FONTS.numeral, fontSize: 46, textAlign: 'center'},
});
