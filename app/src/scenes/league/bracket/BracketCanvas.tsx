import type {Bracket} from '@pinnie/contract/brackets';
import {hasResult} from '@pinnie/contract/outcomes';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {useSharedValue} from 'react-native-reanimated';
import {useBottomInset} from '../../../components/screen/useBottomInset';
import {useCurrentUser} from '../../../repositories/currentUser';
import {includesAnyTeam} from '../../../utils/gameSides';
import {BracketToolbar, TOOLBAR_HEIGHT} from './BracketToolbar';
import {BracketTree} from './BracketTree';
import {getBracketSize, getFocusPoint, type Size} from './geometry';
import {HEADINGS_HEIGHT, RoundHeadings} from './RoundHeadings';
import {useCamera} from './useCamera';
import {useWheel} from './useWheel';

interface BracketCanvasProps {
  bracket: Bracket;
  onShowList(): void;
}

function MeasuredCanvas({bracket, onShowList, width, height}: BracketCanvasProps & Size) {
  const navigation = useNavigation();
  const {teamIds} = useCurrentUser();
  const {games, roundNames} = bracket;
  const ownGame = games.findLast(game => includesAnyTeam(game, teamIds));
  const initialGame = ownGame ??
    games.find(game => !hasResult(game)) ?? {round: roundNames.length, bracketSlot: 0};

  const bounds = useMemo(
    () => ({
      content: getBracketSize(roundNames.length),
      viewport: {width, height: height - HEADINGS_HEIGHT - TOOLBAR_HEIGHT},
    }),
    [roundNames.length, width, height],
  );
  const controls = useCamera(bounds, getFocusPoint(initialGame));
  const {pan, zoom} = controls;
  const viewportRef = useRef<View>(null);
  useWheel(viewportRef, controls);

  // A browser also reports a click when a mouse drag ends on the card where it began.
  const hasPanned = useSharedValue(false);
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => hasPanned.set(false))
      .onStart(() => hasPanned.set(true))
      .onChange(({changeX, changeY}) => pan({x: changeX, y: changeY})),
    Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) =>
      zoom(scaleChange, {x: focalX, y: focalY}),
    ),
  );
  const openGame = useCallback(
    (gameId: string) => !hasPanned.get() && navigation.navigate('Game', {gameId}),
    [hasPanned, navigation],
  );

  return (
    <>
      <RoundHeadings roundNames={roundNames} camera={controls.camera} />
      <View ref={viewportRef} style={styles.fill}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={[styles.content, bounds.content, controls.contentStyle]}>
              <BracketTree bracket={bracket} onOpenGame={openGame} />
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <BracketToolbar controls={controls} ownGame={ownGame} onShowList={onShowList} />
    </>
  );
}

/** The bracket tree in a viewport that pans and zooms. */
export function BracketCanvas(props: BracketCanvasProps) {
  const bottomInset = useBottomInset();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <GestureHandlerRootView
      style={[styles.fill, {marginBottom: bottomInset}]}
      // A screen that is covered on the web measures 0, which must not reset the camera.
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > HEADINGS_HEIGHT + TOOLBAR_HEIGHT && setSize(layout)
      }>
      {size && <MeasuredCanvas {...props} width={size.width} height={size.height} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  viewport: {flex: 1, overflow: 'hidden'},
  content: {position: 'absolute'},
});
