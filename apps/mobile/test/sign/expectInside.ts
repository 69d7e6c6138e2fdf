import { expect } from 'vitest';

const TOLERANCE = 1e-6;

export function expectInside(rect, { x = 0, y = 0, width, height }) {
  expect(rect.x).toBeGreaterThan(x - TOLERANCE);
  expect(rect.y).toBeGreaterThan(y - TOLERANCE);
  expect(rect.x + rect.width).toBeLessThan(x + width + TOLERANCE);
  expect(rect.y + rect.height).toBeLessThan(y + height + TOLERANCE);
}
