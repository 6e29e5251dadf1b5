import type {KeyboardEvent} from 'react';

const LINE_SCROLL_DISTANCE = 40;

/** An inverted list is flipped by a transform, which also reverses the browser's scrolling keys. */
export const invertedListProps = {
  inverted: true,
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const list = event.currentTarget;
    const pageDistance = list.clientHeight - LINE_SCROLL_DISTANCE;
    const distancesByKey: Partial<Record<string, number>> = {
      ArrowUp: LINE_SCROLL_DISTANCE,
      ArrowDown: -LINE_SCROLL_DISTANCE,
      PageUp: pageDistance,
      PageDown: -pageDistance,
      Home: list.scrollHeight,
      End: -list.scrollHeight,
    };
    const distance = distancesByKey[event.key];
    if (distance !== undefined) {
      event.preventDefault();
      list.scrollTop += distance;
    }
  },
};
