import type { EngineParams, FieldOutline, FieldValue } from '@paperdesk/contracts';
import { useEffect, useState } from 'react';

import type { EngineClient } from '../../engine/engineClient';
import { getUnsavedValue } from '../../library/forms/editableFields';
import { useServices } from '../../services/services';
import { startCancellableCall } from '../../services/startCancellableCall';
import { useOverlays } from '../../ui/overlays/overlayContext';
import type { FormState } from './useForm';

/** By widget `id`, with the value for which each was laid out. */
export type FieldOutlines = ReadonlyMap<string, FieldOutline & { value: FieldValue }>;

async function loadFieldOutlines(
  engine: EngineClient,
  fields: readonly EngineParams<'layoutField'>[],
  signal: AbortSignal,
): Promise<FieldOutlines> {
  const entries = fields.map(async (params) => {
    const outline = await engine.call('layoutField', params, { signal, priority: 'high' });
    return [params.widget.id, { ...outline, value: params.value }] as const;
  });
  return new Map(await Promise.all(entries));
}

/** Lays out the unsaved values. A changed field keeps its outline until the new one arrives. */
export function useFieldOutlines({ fields, unsavedValues }: FormState): FieldOutlines {
  const { engine } = useServices();
  const { reportError } = useOverlays();
  const [outlines, setOutlines] = useState<FieldOutlines>(new Map());

  useEffect(() => {
    const staleFields = fields.flatMap(({ field, widget }) => {
      const value = getUnsavedValue(unsavedValues, field);
      if (value === undefined || outlines.get(widget.id)?.value === value) return [];
      return { field, widget, value };
    });
    if (staleFields.length === 0) return;

    return startCancellableCall(
      (signal) => loadFieldOutlines(engine, staleFields, signal),
      (loadedOutlines) => setOutlines(new Map([...outlines, ...loadedOutlines])),
      reportError,
    );
  }, [fields, unsavedValues, outlines, engine, reportError]);

  return outlines;
}
