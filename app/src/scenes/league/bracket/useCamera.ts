import {useEffect} from 'react';
import {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {
  centerCamera,
  getFitScale,
  panCamera,
  zoomCamera,
  type Camera,
  type CameraBounds,
} from './camera';
import type {Point} from './geometry';

// Below this scale the whole bracket is too small to read, so it opens on one game instead.
const MIN_READABLE_SCALE = 0.7;

export type CameraControls = ReturnType<typeof useCamera>;

/** Holds the pan and zoom of content that is scaled about its center. `bounds` must be memoized. */
export function useCamera(bounds: CameraBounds, initialPoint: Point) {
  const {content, viewport} = bounds;
  const fitScale = getFitScale(bounds);
  const camera = useSharedValue(
    centerCamera(initialPoint, fitScale >= MIN_READABLE_SCALE ? fitScale : 1, bounds),
  );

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
    contentStyle,
    pan,
    zoom,
    zoomAtCenter: (factor: number) =>
      animateTo(
        zoomCamera(camera.get(), factor, {x: viewport.width / 2, y: viewport.height / 2}, bounds),
      ),
    fitContent: () => animateTo(centerCamera({x: 0, y: 0}, fitScale, bounds)),
    centerOn: (point: Point) => animateTo(centerCamera(point, Math.max(1, fitScale), bounds)),
  };
}
