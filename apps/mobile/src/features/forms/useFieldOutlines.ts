import type { FieldOutline, FieldValue } from '@paperdesk/contracts';
import { useEffect, useState } from 'react';

import { getUnsavedValue } from '../../library/forms/editableFields';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import type { FormState } from './useForm';

/** By widget `id`, with the value for which each was laid out. */
export type FieldOutlines = ReadonlyMap<string, FieldOutline & { value: FieldValue }>;

/** Lays out the unsaved values. A changed field keeps its outline until the new one arrives. */
export function useFieldOutlines({ fields, unsavedValues }: FormState): FieldOutlines {
  const { engine } = useServices();
  const { reportError } = useOverlays();
  const [outlines, setOutlines] = useState<FieldOutlines>(new Map());

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const requests = fields.flatMap(({ field, widget }) => {
      const value = getUnsavedValue(unsavedValues, field);
      if (value === undefined || outlines.get(widget.id)?.value === value) return [];
      return engine
        .call('layoutField', { field, widget, value }, { signal, priority: 'high' })
        .then((outline) => [widget.id, { ...outline, value }] as const);
    });
    if (requests.length === 0) return;
    Promise.all(requests).then(
      (entries) => {
        if (!signal.aborted) setOutlines(new Map([...outlines, ...entries]));
      },
      (error: unknown) => {
        if (!signal.aborted) reportError(error);
      },
    );
    return () => controller.abort();
  }, [fields, unsavedValues, outlines, engine, reportError]);

  return outlines;
}
