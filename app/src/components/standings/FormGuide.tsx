import type {GameResult} from '@pinnie/contract/standings';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../styles/theme';
import {Row} from '../Flex';
import {Text} from '../Text';

const RESULT_STYLES = {
  W: {word: 'won', color: 'winFill'},
  L: {word: 'lost', color: 'dangerFill'},
  T: {word: 'tied', color: 'neutralFill'},
} as const;

/** A team's latest results, oldest first. */
export function FormGuide({results}: {results: GameResult[]}) {
  const palette = usePalette();
  return (
    <Row
      accessible
      role="img"
      aria-label={`Latest games: ${results.map(result => RESULT_STYLES[result].word).join(', ') || 'none'}`}
      gap={4}>
      {results.map((result, index) => (
        <View
          key={index}
          style={[styles.result, {backgroundColor: palette[RESULT_STYLES[result].color]}]}>
          <Text variant="smallStrong" color="onFill" allowFontScaling={false}>
            {result}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  result: {width: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: 6},
});
