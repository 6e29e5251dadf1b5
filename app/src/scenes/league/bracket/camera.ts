import type {Point, Size} from './geometry';

/** Maps a content point `p` to the viewport point `p * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

export interface CameraBounds {
  content: Size;
  viewport: Size;
}

const MAX_SCALE = 2;
const MAX_FIT_SCALE = 1.25;

export function getFitScale({content, viewport}: CameraBounds): number {
  'worklet';
  return Math.min(viewport.width / content.width, viewport.height / content.height, MAX_FIT_SCALE);
}

/** Centers content that is smaller than the viewport, and otherwise keeps its edges outside it. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const slack = viewportLength - contentLength;
  return slack >= 0 ? slack / 2 : Math.min(0, Math.max(slack, offset));
}

export function panCamera(
  {x, y, scale}: Camera,
  delta: Point,
  {content, viewport}: CameraBounds,
): Camera {
  'worklet';
  return {
    scale,
    x: clampOffset(x + delta.x, content.width * scale, viewport.width),
    // Short content stays at the top, next to the round names.
    y: Math.min(0, clampOffset(y + delta.y, content.height * scale, viewport.height)),
  };
}

/** Scales by `factor`, keeping the content under the viewport point `focus` in position. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: Point,
  bounds: CameraBounds,
): Camera {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(getFitScale(bounds), camera.scale * factor));
  const shrinkage = 1 - scale / camera.scale;
  return panCamera(
    {...camera, scale},
    {x: (focus.x - camera.x) * shrinkage, y: (focus.y - camera.y) * shrinkage},
    bounds,
  );
}

export function centerCamera(point: Point, scale: number, bounds: CameraBounds): Camera {
  const {width, height} = bounds.viewport;
  return panCamera(
    {scale, x: width / 2, y: height / 2},
    {x: -point.x * scale, y: -point.y * scale},
    bounds,
  );
}
