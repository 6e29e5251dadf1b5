import type {BoxScorePlayer} from '@pinnie/contract/boxScores';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Column, Row} from '../../components/Flex';
import {NumberInput} from '../../components/forms/NumberInput';
import {useFormValue} from '../../components/forms/useFormValue';
import {Text} from '../../components/Text';
import {FONTS} from '../../styles/typography';
import {capitalizeFirst} from '../../utils/text';

interface StatFieldProps {
  lineIndex: number;
  statKey: string;
  playerName: string;
}

function StatField({lineIndex, statKey, playerName}: StatFieldProps) {
  const {value, setValue} = useFormValue<number | null>(`lines.${lineIndex}.value`);
  return (
    <Column gap={2} align="center">
      <Text variant="small" color="muted">
        {capitalizeFirst(statKey)}
      </Text>
      <NumberInput
        aria-label={`${playerName} ${statKey}`}
        value={value}
        onChange={setValue}
        boxStyle={styles.inputBox}
        style={styles.input}
      />
    </Column>
  );
}

interface PlayerStatsRowProps {
  player: BoxScorePlayer;
  statKeys: string[];
  /** The index in the form's `lines` of this player's first stat. The others follow it. */
  firstLineIndex: number;
}

export function PlayerStatsRow({player, statKeys, firstLineIndex}: PlayerStatsRowProps) {
  const name = player.displayName ?? '';
  return (
    <Row gap={8} justify="flex-end" wrap style={styles.row}>
      <Row gap={8} style={styles.player}>
        <Avatar userId={player.userId} name={name} photoUrl={player.photoUrl} size={32} />
        <Text variant="bodyStrong" grow>
          {name}
        </Text>
      </Row>
      <Row gap={8} justify="flex-end" wrap style={styles.inputs}>
        {statKeys.map((key, index) => (
          <StatField key={key} lineIndex={firstLineIndex + index} statKey={key} playerName={name} />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 8},
  player: {flexGrow: 1, flexBasis: 120},
  inputs: {flexShrink: 1},
  inputBox: {width: 52, minHeight: 44, paddingHorizontal: 0},
  input: {paddingVertical: 0, fontFamily: FONTS.numeral, fontSize: 22, textAlign: 'center'},
});
