import {useEffect, useEffectEvent, type RefObject} from 'react';
import type {CameraControls} from './useCamera';

// A trackpad reports a pinch as small Ctrl+wheel deltas; a mouse wheel's large steps are capped.
const MAX_ZOOM_DELTA = 25;
const ZOOM_PER_DELTA = 0.01;

/** The wheel pans, and zooms with Ctrl or Command held. */
export function useWheel(
  viewRef: RefObject<HTMLElement | null>,
  {pan, zoom}: CameraControls,
): void {
  const handleWheel = useEffectEvent((event: WheelEvent, {left, top}: DOMRect) => {
    event.preventDefault();
    if (event.ctrlKey || event.metaKey) {
      const delta = Math.max(-MAX_ZOOM_DELTA, Math.min(MAX_ZOOM_DELTA, event.deltaY));
      zoom(Math.exp(-delta * ZOOM_PER_DELTA), {x: event.clientX - left, y: event.clientY - top});
    } else {
      pan({x: -event.deltaX, y: -event.deltaY});
    }
  });

  useEffect(() => {
    const element = viewRef.current;
    const listener = (event: WheelEvent) =>
      element && handleWheel(event, element.getBoundingClientRect());
    element?.addEventListener('wheel', listener, {passive: false});
    return () => element?.removeEventListener('wheel', listener);
  }, [viewRef]);
}
