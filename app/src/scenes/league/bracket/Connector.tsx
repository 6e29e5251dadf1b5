import type {Game} from '@pinnie/contract/games';
import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Path, Svg} from 'react-native-svg';
import {usePalette} from '../../../styles/theme';
import {COLUMN_GAP, getMatchCenter, MATCH_SIZE} from './geometry';

const AnimatedPath = createAnimatedComponent(Path);

const STROKE_WIDTH = 3;
const CORNER_RADIUS = 6;
const DRAW_DURATION_MS = 700;

/** An elbow from the left edge to the right edge; a negative `drop` rises. */
function buildElbowPath(drop: number): string {
  const turn = Math.sign(drop) * CORNER_RADIUS;
  const run = COLUMN_GAP / 2 - CORNER_RADIUS;
  const startY = STROKE_WIDTH + Math.max(0, -drop);
  return `M0 ${startY} h${run} q${CORNER_RADIUS} 0 ${CORNER_RADIUS} ${turn} v${drop - 2 * turn} q0 ${turn} ${CORNER_RADIUS} ${turn} h${run}`;
}

/**
 * The line from a game to the next, drawn in color once there is a winner. Each line is its own
 * SVG, because Android rasterizes an SVG and a whole 128-team tree exceeds its bitmap limit.
 */
export const Connector = memo(function Connector({game, nextGame}: {game: Game; nextGame: Game}) {
  const palette = usePalette();
  const from = getMatchCenter(game);
  const drop = getMatchCenter(nextGame).y - from.y;
  const path = buildElbowPath(drop);
  const length = Math.abs(drop) + COLUMN_GAP;

  const hiddenLength = game.winnerTeamId ? 0 : length;
  const dashOffset = useSharedValue(hiddenLength);
  useEffect(
    () => dashOffset.set(withTiming(hiddenLength, {duration: DRAW_DURATION_MS})),
    [dashOffset, hiddenLength],
  );
  const animatedProps = useAnimatedProps(() => ({strokeDashoffset: dashOffset.get()}));

  return (
    <View
      aria-hidden
      style={[
        styles.connector,
        {left: from.x + MATCH_SIZE.width / 2, top: from.y + Math.min(0, drop) - STROKE_WIDTH},
      ]}>
      <Svg width={COLUMN_GAP} height={Math.abs(drop) + 2 * STROKE_WIDTH}>
        <Path d={path} fill="none" stroke={palette.outline} strokeWidth={1.5} />
        {game.winnerTeamId && (
          <AnimatedPath
            d={path}
            fill="none"
            stroke={palette.primary}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[length, length]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({connector: {position: 'absolute', pointerEvents: 'none'}});
