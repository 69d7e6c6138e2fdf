import { fieldValuesSchema, type FieldValues } from '@paperdesk/contracts';

import { createListenerSet } from '../../platform/listenerSet';
import type { DraftRow } from '../schema';

const NO_VALUES: FieldValues = {};

/**
 * The field values that are not yet in their document's file, by document id. Drafts mirror them,
 * except those of a protected document, which exist only here.
 */
export class FormValueStore {
  /** The running save of each `FieldValues` object. */
  readonly pendingSaves = new Map<FieldValues, Promise<void>>();
  private readonly values = new Map<string, FieldValues>();
  private readonly listeners = createListenerSet();
  readonly addListener = this.listeners.addListener;

  constructor(drafts: readonly DraftRow[]) {
    for (const { kind, documentId, content } of drafts) {
      if (kind !== 'formValues' || documentId === null) continue;
      this.setValues(documentId, fieldValuesSchema.safeParse(content).data ?? NO_VALUES);
    }
  }

  listDocumentIds(): string[] {
    return [...this.values.keys()];
  }

  /** The result keeps its identity until the values change. */
  getValues(documentId: string): FieldValues {
    return this.values.get(documentId) ?? NO_VALUES;
  }

  setValues(documentId: string, values: FieldValues): void {
    if (Object.keys(values).length > 0) this.values.set(documentId, values);
    else this.values.delete(documentId);
    this.listeners.notifyListeners();
  }
}
