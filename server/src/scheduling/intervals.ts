/** A half-open period in epoch milliseconds, so that back-to-back games do not overlap. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function createInterval(start: string | number, minutes: number): Interval {
  const startMs = new Date(start).getTime();
  return {startMs, endMs: startMs + minutes * 60_000};
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}
