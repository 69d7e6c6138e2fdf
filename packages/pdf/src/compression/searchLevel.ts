import { clampValue } from '@paperdesk/geometry';

const MAX_ATTEMPT_COUNT = 7;
/** A result that uses this fraction of its limit ends the search. */
const MIN_USED_FRACTION = 0.92;
/** The typical increase of the logarithm of the size from position 0 to position 1. */
const LOG_SIZE_RANGE = 4;

/**
 * Finds a position from 0 to 1 on the quality scale whose result nearly fills `maxBytes`. Returns
 * null if no attempt fits. Similar pages need one attempt when `initialPosition` is the last result.
 */
export function searchLevel<Result extends { length: number }>(
  encodeAt: (position: number) => Result,
  maxBytes: number,
  initialPosition: number,
): { position: number; result: Result } | null {
  const targetBytes = (maxBytes * (1 + MIN_USED_FRACTION)) / 2;
  let best: { position: number; result: Result } | null = null;
  let [lowerBound, upperBound] = [-Infinity, Infinity];
  let position = initialPosition;
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount++) {
    const result = encodeAt(position);
    if (result.length > maxBytes) {
      upperBound = position;
    } else {
      lowerBound = position;
      best = { position, result };
      if (result.length >= MIN_USED_FRACTION * maxBytes) break;
    }
    // Steps grow until the limit is bracketed. Bisection replaces a step that leaves the bracket.
    const isBracketed = Number.isFinite(upperBound - lowerBound);
    const step = Math.log(targetBytes / result.length) / LOG_SIZE_RANGE;
    position = clampValue(position + step * (isBracketed ? 1 : attemptCount), 0, 1);
    if (position > lowerBound && position < upperBound) continue;
    if (!isBracketed) break;
    position = (lowerBound + upperBound) / 2;
  }
  return best;
}
