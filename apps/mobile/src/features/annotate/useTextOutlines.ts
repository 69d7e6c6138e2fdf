import type { PageGeometry } from '@paperdesk/contracts';
import { getPageGeometry, getTextBlock, getUprightFrame } from '@paperdesk/geometry';
import { useEffect, useState } from 'react';

import type { EngineClient } from '../../engine/engineClient';
import type { Annotations } from '../../library/annotations/annotationChanges';
import type { AnnotationRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { startCancellableCall } from '../../services/startCancellableCall';
import { useOverlays } from '../../ui/overlays/overlayContext';

/** By annotation `id`: the glyph outlines, and the row for which they were laid out. */
export type TextOutlines = ReadonlyMap<string, { annotation: AnnotationRow; svgPath: string }>;

/** Lays out `textBoxes` with the input that `flattenAnnotations` uses for them. */
export async function loadTextOutlines(
  engine: EngineClient,
  textBoxes: Annotations,
  pages: readonly PageGeometry[],
  signal?: AbortSignal,
): Promise<TextOutlines> {
  const entries = textBoxes.map(async (annotation) => {
    const frame = getUprightFrame(
      annotation,
      getPageGeometry(pages, annotation.pageIndex).rotationDegrees,
    );
    const block = getTextBlock(annotation, frame);
    const { svgPath } = await engine.call('layoutText', block, { signal, priority: 'high' });
    return [annotation.id, { annotation, svgPath }] as const;
  });
  return new Map(await Promise.all(entries));
}

/** A changed text box keeps its previous outlines until the new ones arrive. */
export function useTextOutlines(
  annotations: Annotations,
  pages: readonly PageGeometry[],
): TextOutlines {
  const { engine } = useServices();
  const { reportError } = useOverlays();
  const [outlines, setOutlines] = useState<TextOutlines>(new Map());

  useEffect(() => {
    const staleBoxes = annotations.filter(
      (annotation) =>
        annotation.type === 'text' && outlines.get(annotation.id)?.annotation !== annotation,
    );
    if (staleBoxes.length === 0) return;
    return startCancellableCall(
      (signal) => loadTextOutlines(engine, staleBoxes, pages, signal),
      (loadedOutlines) => setOutlines(new Map([...outlines, ...loadedOutlines])),
      reportError,
    );
  }, [annotations, pages, outlines, engine, reportError]);

  return outlines;
}
