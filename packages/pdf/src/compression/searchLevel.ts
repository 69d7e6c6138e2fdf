import { clampValue } from '@paperdesk/geometry';

const MAX_ATTEMPT_COUNT = 7;
/** A result that uses this fraction of its limit ends the search. */
const MIN_USED_FRACTION = 0.92;
/** Slopes are of the logarithm of the size over the position. */
const TYPICAL_SLOPE = 4;
const MIN_SLOPE = 0.5;

/**
 * Finds a position from 0 to 1 on the quality scale whose result nearly fills `maxBytes`. Returns
 * null if no attempt fits. Similar pages need one attempt when `initialPosition` is the last result.
 */
export async function searchLevel<Result extends { length: number }>(
  encodeAt: (position: number) => Promise<Result>,
  maxBytes: number,
  initialPosition: number,
): Promise<{ position: number; result: Result } | null> {
  const targetBytes = (maxBytes * (1 + MIN_USED_FRACTION)) / 2;
  let best: { position: number; result: Result } | null = null;
  let [lowerBound, upperBound] = [-Infinity, Infinity];
  let position = initialPosition;
  let previous: { position: number; length: number } | null = null;
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount++) {
    const result = await encodeAt(position);
    if (result.length > maxBytes) {
      upperBound = position;
    } else {
      lowerBound = position;
      best = { position, result };
      if (result.length >= MIN_USED_FRACTION * maxBytes) break;
    }
    // The secant method. Bisection replaces a step that leaves the bounds.
    const slope: number = previous
      ? Math.log(result.length / previous.length) / (position - previous.position)
      : TYPICAL_SLOPE;
    previous = { position, length: result.length };
    const step = Math.log(targetBytes / result.length) / Math.max(MIN_SLOPE, slope);
    position = clampValue(position + step, 0, 1);
    if (position > lowerBound && position < upperBound) continue;
    if (!Number.isFinite(upperBound - lowerBound)) break;
    position = (lowerBound + upperBound) / 2;
  }
  return best;
}
