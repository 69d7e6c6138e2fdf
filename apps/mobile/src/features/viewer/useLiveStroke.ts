import type { Point } from '@paperdesk/contracts';
import { extendStroke, traceStroke } from '@paperdesk/geometry';
import { Skia, type SkPath } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { useStableCallback } from './useStableCallback';

/** The functions are worklets with a stable identity. */
interface LiveStroke<Context> {
  /** The stroke in progress, and the ended strokes that React has not drawn yet. */
  path: DerivedValue<SkPath>;
  startStroke: (point: Point) => void;
  addPoint: (point: Point) => void;
  /** Passes the points and `context` to `onStrokeEnd`. */
  endStroke: (context: Context) => void;
  cancelStroke: () => void;
}

/**
 * Builds a smoothed stroke on the UI thread. A point appends one curve and causes no React render;
 * the path is copied from its builder at most once per frame.
 */
export function useLiveStroke<Context = void>(
  onStrokeEnd: (points: Point[], context: Context) => void,
): LiveStroke<Context> {
  const [builder] = useState(() => Skia.PathBuilder.Make());
  const activePoints = useSharedValue<Point[]>([]);
  const pendingStrokes = useSharedValue<{ strokeId: number; points: Point[] }[]>([]);
  const revision = useSharedValue(0);
  const [committedStrokeId, setCommittedStrokeId] = useState<number | null>(null);

  const commitStroke = useStableCallback((strokeId: number, points: Point[], context: Context) => {
    onStrokeEnd(points, context);
    setCommittedStrokeId(strokeId);
  });

  const path = useDerivedValue(() => {
    // The builder is mutable, so `revision` is what subscribes this value to its changes.
    revision.get();
    return builder.build();
  });

  const { liveStroke, releaseStrokes } = useMemo(() => {
    function rebuildPath(): void {
      'worklet';
      builder.reset();
      for (const { points } of pendingStrokes.get()) traceStroke(builder, points);
      traceStroke(builder, activePoints.get());
      revision.set(revision.get() + 1);
    }

    function startStroke(point: Point): void {
      'worklet';
      activePoints.set([point]);
      rebuildPath();
    }

    function addPoint(point: Point): void {
      'worklet';
      const points = activePoints.get();
      const previousPoint = points[points.length - 1];
      if (previousPoint === undefined) return;
      if (previousPoint[0] === point[0] && previousPoint[1] === point[1]) return;
      points.push(point);
      extendStroke(builder, previousPoint, point);
      revision.set(revision.get() + 1);
    }

    function endStroke(context: Context): void {
      'worklet';
      const points = activePoints.get();
      if (points.length === 0) return;
      const strokeId = revision.get();
      activePoints.set([]);
      pendingStrokes.set([...pendingStrokes.get(), { strokeId, points }]);
      scheduleOnRN(commitStroke, strokeId, points, context);
    }

    function cancelStroke(): void {
      'worklet';
      activePoints.set([]);
      rebuildPath();
    }

    function releaseStrokes(lastStrokeId: number): void {
      'worklet';
      pendingStrokes.set(pendingStrokes.get().filter(({ strokeId }) => strokeId > lastStrokeId));
      rebuildPath();
    }

    return { liveStroke: { path, startStroke, addPoint, endStroke, cancelStroke }, releaseStrokes };
  }, [builder, path, activePoints, pendingStrokes, revision, commitStroke]);

  useEffect(() => {
    if (committedStrokeId === null) return;
    // A Skia canvas reconciles its children after React's commit, so the release waits one frame.
    const frameId = requestAnimationFrame(() => scheduleOnUI(releaseStrokes, committedStrokeId));
    return () => cancelAnimationFrame(frameId);
  }, [committedStrokeId, releaseStrokes]);

  return liveStroke;
}
