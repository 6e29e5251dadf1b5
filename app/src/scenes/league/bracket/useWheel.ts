import type {RefObject} from 'react';
import type {View} from 'react-native';
import type {CameraControls} from './useCamera';

/** Phones have no wheel events. */
export function useWheel(_viewRef: RefObject<View | null>, _controls: CameraControls): void {}
