import { useState } from 'react';

import { findFieldAt, type EditableField } from '../../library/forms/editableFields';
import type { SignatureRow } from '../../library/schema';
import type { Mark } from '../../library/signatures/placedMarks';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask } from '../../ui/overlays/useTask';
import { formatLocalDate } from '../forms/fieldText';
import type { PagePoint } from '../viewer/pageLayout';
import { createSignatureMark, createSymbolMark, createTextMark, getStampTextBlock } from './marks';
import { TextStampSheet } from './TextStampSheet';
import type { Placements } from './usePlacements';

/** Formats dates as ISO 8601, for a locale whose digits no bundled font covers. */
const FALLBACK_LANGUAGE_TAG = 'sv-SE';

export type StampKind = Exclude<Mark['kind'], 'signature'>;

export interface MarkActions {
  /** The signature field that the next picked signature goes into. */
  targetField: EditableField | undefined;
  addSignature: (signature: SignatureRow, field?: EditableField) => void;
  /** Puts the only saved signature into `field`, or else makes it the target. */
  signField: (field: EditableField) => void;
  addStamp: (kind: StampKind) => void;
  editSelectedText: () => void;
  handlePageTap: (pagePoint: PagePoint) => boolean;
}

export function useMarkActions(editor: Placements, fields: readonly EditableField[]): MarkActions {
  const { library, engine, platform } = useServices();
  const { showSheet } = useOverlays();
  const runTask = useTask();
  const [targetField, setTargetField] = useState<EditableField>();

  function addSignature(signature: SignatureRow, field = targetField): void {
    editor.addPlacement(createSignatureMark(signature), field);
    setTargetField(undefined);
  }

  function signField(field: EditableField): void {
    const [signature, ...otherSignatures] = library.store.getRows('signatures');
    if (signature && otherSignatures.length === 0) addSignature(signature, field);
    else setTargetField(field);
  }

  async function layoutMark(kind: Mark['kind'], text: string): Promise<Mark | null> {
    const outline = await engine.call('layoutText', getStampTextBlock(text), { priority: 'high' });
    return outline.unsupportedCharacters.length > 0 ? null : createTextMark(kind, text, outline);
  }

  async function requestTextMark(kind: Mark['kind'], initialText = ''): Promise<Mark | null> {
    const text = await showSheet<string>((close) => (
      <TextStampSheet initialText={initialText} onClose={close} />
    ));
    return text === null ? null : layoutMark(kind, text);
  }

  async function createStamp(kind: StampKind): Promise<Mark | null> {
    if (kind === 'text') return requestTextMark(kind);
    if (kind !== 'date') return createSymbolMark(kind);
    const today = new Date();
    const mark = await layoutMark(kind, formatLocalDate(today, platform.getLocale().languageTag));
    return mark ?? layoutMark(kind, formatLocalDate(today, FALLBACK_LANGUAGE_TAG));
  }

  return {
    targetField,
    addSignature,
    signField,
    addStamp: (kind) =>
      runTask(async () => {
        const mark = await createStamp(kind);
        if (mark) editor.addPlacement(mark);
      }),
    editSelectedText: () =>
      runTask(async () => {
        const { selected } = editor;
        const mark = selected && (await requestTextMark(selected.mark.kind, selected.mark.text));
        if (mark) editor.replaceMark(selected, mark);
      }),
    handlePageTap(pagePoint) {
      const signatureFields = fields.filter(({ field }) => field.type === 'signature');
      const field = findFieldAt(signatureFields, pagePoint, 0);
      if (field && !editor.isPositioning) signField(field);
      else editor.placeSelectedAt(pagePoint, field);
      return true;
    },
  };
}
