import crosshairsGps from '@iconify-icons/mdi/crosshairs-gps';
import fitToScreenOutline from '@iconify-icons/mdi/fit-to-screen-outline';
import formatListBulleted from '@iconify-icons/mdi/format-list-bulleted';
import minus from '@iconify-icons/mdi/minus';
import plus from '@iconify-icons/mdi/plus';
import type {Bracket} from '@pinnie/contract/brackets';
import {hasResult} from '@pinnie/contract/outcomes';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {useSharedValue} from 'react-native-reanimated';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Flex';
import {IconButton} from '../../../components/IconButton';
import {useBottomInset} from '../../../components/screen/useBottomInset';
import {useCurrentUser} from '../../../repositories/currentUser';
import {createThemedStyles} from '../../../styles/theme';
import {includesAnyTeam} from '../../../utils/gameSides';
import {BracketTree} from './BracketTree';
import {getBracketSize, getMatchCenter, type Size} from './geometry';
import {useCamera} from './useCamera';
import {useWheel} from './useWheel';

const TOOLBAR_HEIGHT = 68;
const ZOOM_STEP = 1.4;

interface BracketCanvasProps {
  bracket: Bracket;
  onShowList(): void;
}

function MeasuredCanvas({bracket, onShowList, width, height}: BracketCanvasProps & Size) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {teamIds} = useCurrentUser();
  const {games, roundNames} = bracket;
  const ownGame = games.findLast(game => includesAnyTeam(game, teamIds));
  const initialGame = ownGame ??
    games.find(game => !hasResult(game)) ?? {round: roundNames.length, bracketSlot: 0};

  const bounds = useMemo(
    () => ({
      content: getBracketSize(roundNames.length),
      viewport: {width, height: height - TOOLBAR_HEIGHT},
    }),
    [roundNames.length, width, height],
  );
  const camera = useCamera(bounds, getMatchCenter(initialGame));
  const {pan, zoom} = camera;
  const viewportRef = useRef<View>(null);
  useWheel(viewportRef, camera);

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
    <View ref={viewportRef} style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, bounds.content, camera.contentStyle]}>
            <BracketTree bracket={bracket} onOpenGame={openGame} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap={4} style={styles.toolbar}>
        <Row grow>
          {ownGame && (
            <Button
              label="My team"
              icon={crosshairsGps}
              variant="secondary"
              size="small"
              onPress={() => camera.centerOn(getMatchCenter(ownGame))}
              style={styles.ownTeamButton}
            />
          )}
        </Row>
        <IconButton
          icon={formatListBulleted}
          label="Show as a list"
          variant="link"
          onPress={onShowList}
          style={styles.tool}
        />
        <IconButton
          icon={minus}
          label="Zoom out"
          variant="link"
          onPress={() => camera.zoomAtCenter(1 / ZOOM_STEP)}
          style={styles.tool}
        />
        <IconButton
          icon={plus}
          label="Zoom in"
          variant="link"
          onPress={() => camera.zoomAtCenter(ZOOM_STEP)}
          style={styles.tool}
        />
        <IconButton
          icon={fitToScreenOutline}
          label="Fit the whole bracket"
          variant="link"
          onPress={camera.fitContent}
          style={styles.tool}
        />
      </Row>
    </View>
  );
}

/** The bracket tree in a viewport that pans and zooms. */
export function BracketCanvas(props: BracketCanvasProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <GestureHandlerRootView
      style={[styles.fill, {marginBottom: bottomInset}]}
      // A screen that is covered on the web measures 0, which must not reset the camera.
      onLayout={({nativeEvent: {layout}}) => layout.height > TOOLBAR_HEIGHT && setSize(layout)}>
      {size && <MeasuredCanvas {...props} width={size.width} height={size.height} />}
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(palette => ({
  fill: {flex: 1},
  viewport: {flex: 1, overflow: 'hidden'},
  content: {position: 'absolute'},
  toolbar: {height: TOOLBAR_HEIGHT, paddingHorizontal: 12},
  ownTeamButton: {paddingHorizontal: 10, borderWidth: 1, borderColor: palette.primary},
  tool: {backgroundColor: palette.card, boxShadow: `0 2px 6px ${palette.shadow}`},
}));
