import {useEffect} from 'react';
import {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useIsWideWindow} from '../../../styles/layout';
import {
  centerCamera,
  getFitScale,
  panCamera,
  zoomCamera,
  type Camera,
  type CameraBounds,
} from './camera';
import {getBracketSize, type Point} from './geometry';

// A bracket that fits only below this fraction of the focused scale opens on one game instead.
const MIN_READABLE_RATIO = {narrow: 0.9, wide: 0.55};
const FOCUSED_WIDTH = getBracketSize(2).width;

export type CameraControls = ReturnType<typeof useCamera>;

/** Holds the pan and zoom of content that is scaled about its center. `bounds` must be memoized. */
export function useCamera(bounds: CameraBounds, initialPoint: Point) {
  const {content, viewport} = bounds;
  const fitScale = getFitScale(bounds);
  const focusedScale = Math.max(fitScale, Math.min(1, viewport.width / FOCUSED_WIDTH));
  const minReadableRatio = MIN_READABLE_RATIO[useIsWideWindow() ? 'wide' : 'narrow'];
  const initialScale = fitScale / focusedScale >= minReadableRatio ? fitScale : focusedScale;
  const camera = useSharedValue(centerCamera(initialPoint, initialScale, bounds));

  useEffect(() => camera.set(panCamera(camera.get(), {x: 0, y: 0}, bounds)), [bounds, camera]);

  const contentStyle = useAnimatedStyle(() => {
    const {x, y, scale} = camera.get();
    return {
      transform: [
        {translateX: x + (content.width * (scale - 1)) / 2},
        {translateY: y + (content.height * (scale - 1)) / 2},
        {scale},
      ],
    };
  });

  function pan(delta: Point) {
    'worklet';
    camera.set(panCamera(camera.get(), delta, bounds));
  }

  function zoom(factor: number, focus: Point) {
    'worklet';
    camera.set(zoomCamera(camera.get(), factor, focus, bounds));
  }

  function animateTo(target: Camera) {
    camera.set(withTiming({...target}));
  }

  return {
    camera,
    contentStyle,
    pan,
    zoom,
    zoomAtCenter: (factor: number) =>
      animateTo(
        zoomCamera(camera.get(), factor, {x: viewport.width / 2, y: viewport.height / 2}, bounds),
      ),
    fitContent: () => animateTo(centerCamera({x: 0, y: 0}, fitScale, bounds)),
    focusPoint: (point: Point) => animateTo(centerCamera(point, focusedScale, bounds)),
  };
}
