import {
  PDFArray,
  type PDFContext,
  PDFDict,
  type PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import { copyStream } from '../document/chunkedStream';
import { getName } from '../document/internedObjects';
import { forEachEntry } from '../document/lookup';

/** Output values by key. They replace the input's entries, and undefined omits an entry. */
export type Entries = Record<string, PDFObject | undefined>;

/** Returns the output value for an entry of `owner`, or undefined to omit the entry. */
type EntryRule = (value: PDFObject, owner: PDFDict | PDFStream) => PDFObject | undefined;

interface PendingCopy {
  ref: PDFRef;
  object: PDFObject;
  getOverrides?: () => Entries;
}

/** The serializer computes the /Length of a stream. */
const STREAM_OVERRIDES: Entries = { Length: undefined };

function isNumberArray(array: PDFArray): boolean {
  for (let index = 0; index < array.size(); index++) {
    if (!(array.get(index) instanceof PDFNumber)) return false;
  }
  return array.size() > 0;
}

/** Copies an input's objects, and those that they refer to, into an output, each at most once. */
export class ObjectCopier {
  private readonly outputRefs = new Map<PDFObject | undefined, PDFRef>();
  private readonly pendingCopies: PendingCopy[] = [];
  private readonly entryRules = new Map<PDFName, EntryRule>();
  private readonly exclusionRules: ((dict: PDFDict) => boolean)[] = [];

  /** A copier with a `baseCopier` duplicates what is passed to `addDict` and shares the rest. */
  constructor(
    private readonly inputContext: PDFContext,
    readonly outputContext: PDFContext,
    private readonly baseCopier?: ObjectCopier,
  ) {}

  /** Applies `rule` to the entry `key` of every dictionary. */
  setEntryRule(key: string, rule: EntryRule): void {
    this.entryRules.set(getName(key), rule);
  }

  /** Omits the references to each matching dictionary, unless it is passed to `addDict`. */
  addExclusionRule(isExcluded: (dict: PDFDict) => boolean): void {
    this.exclusionRules.push(isExcluded);
  }

  /** Returns undefined if `object` is not in the output so far. */
  getOutputRef(object: PDFObject | undefined): PDFRef | undefined {
    return this.outputRefs.get(object) ?? this.baseCopier?.getOutputRef(object);
  }

  /**
   * Its entries are copied by `flush`, so they can refer to dictionaries that are added later. If a
   * dictionary is added twice, the first overrides apply.
   */
  addDict(dict: PDFDict, getOverrides: () => Entries): PDFRef {
    return this.outputRefs.get(dict) ?? this.enqueueCopy(dict, getOverrides);
  }

  /** Returns undefined for a missing or excluded object. */
  copyObject(object: PDFObject | undefined): PDFObject | undefined {
    if (object instanceof PDFRef) return this.copyAsIndirect(this.inputContext.lookup(object));
    if (object === undefined) return undefined;
    return this.isExcluded(object) ? this.getOutputRef(object) : this.copyValue(object);
  }

  /** Copies `objects` without the missing and excluded ones. */
  copyObjects(objects: readonly PDFObject[]): PDFObject[] {
    return objects.flatMap((object) => this.copyObject(object) ?? []);
  }

  copyAsIndirect(object: PDFObject | undefined): PDFRef | undefined {
    const existingRef = this.getOutputRef(object);
    if (existingRef || object === undefined || this.isExcluded(object)) return existingRef;
    return this.baseCopier ? this.baseCopier.copyAsIndirect(object) : this.enqueueCopy(object);
  }

  copyDict(owner: PDFDict | PDFStream, overrides?: Entries): PDFDict {
    const overriddenKeys = overrides && Object.keys(overrides).map(getName);
    const entries = new Map<PDFName, PDFObject>();
    forEachEntry(owner instanceof PDFStream ? owner.dict : owner, (key, value) => {
      if (overriddenKeys?.includes(key)) return;
      const rule = this.entryRules.get(key);
      const copy = rule ? rule(value, owner) : this.copyObject(value);
      if (copy) entries.set(key, copy);
    });
    for (const key in overrides) {
      const value = overrides[key];
      if (value) entries.set(getName(key), value);
    }
    return PDFDict.fromMapWithContext(entries, this.outputContext);
  }

  /** Completes all copies. */
  flush(): void {
    // `pendingCopies` is the queue of a breadth-first traversal: each copy can append to it.
    for (const { ref, object, getOverrides } of this.pendingCopies) {
      this.outputContext.assign(ref, this.copyValue(object, getOverrides?.()));
    }
    this.pendingCopies.length = 0;
    this.baseCopier?.flush();
  }

  private enqueueCopy(object: PDFObject, getOverrides?: () => Entries): PDFRef {
    const ref = this.outputContext.nextRef();
    this.outputRefs.set(object, ref);
    this.pendingCopies.push({ ref, object, getOverrides });
    return ref;
  }

  private isExcluded(object: PDFObject): boolean {
    return object instanceof PDFDict && this.exclusionRules.some((rule) => rule(object));
  }

  private copyValue(object: PDFObject, overrides?: Entries): PDFObject {
    if (object instanceof PDFDict) return this.copyDict(object, overrides);
    if (object instanceof PDFStream)
      return copyStream(object, this.copyDict(object, STREAM_OVERRIDES));
    // Rectangles, matrices and glyph widths are shared with the input, like the numbers in them.
    if (!(object instanceof PDFArray) || isNumberArray(object)) return object;
    const copy = PDFArray.withContext(this.outputContext);
    for (let index = 0; index < object.size(); index++) {
      copy.push(this.copyObject(object.get(index)) ?? PDFNull);
    }
    return copy;
  }
}
