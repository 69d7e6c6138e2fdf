import {
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFName,
  type PDFObject,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import { copyStream } from '../document/chunkedStream';

/** Output values by key. They replace the input's entries, and undefined omits an entry. */
export type Entries = Record<string, PDFObject | undefined>;

/** Returns the output value for an entry of `owner`, or undefined to omit the entry. */
type EntryRule = (value: PDFObject, owner: PDFDict | PDFStream) => PDFObject | undefined;

/** Copies an input's objects, and those that they refer to, into an output, each at most once. */
export class ObjectCopier {
  private readonly outputRefs = new Map<PDFObject | undefined, PDFRef>();
  private readonly pendingCopies: [PDFRef, () => PDFObject][] = [];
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
    this.entryRules.set(PDFName.of(key), rule);
  }

  /** Omits the references to each matching dictionary, unless it is passed to `addDict`. */
  addExclusionRule(isExcluded: (dict: PDFDict) => boolean): void {
    this.exclusionRules.push(isExcluded);
  }

  /** Returns undefined if `object` is not in the output so far. */
  getOutputRef(object: PDFObject | undefined): PDFRef | undefined {
    return this.outputRefs.get(object) ?? this.baseCopier?.getOutputRef(object);
  }

  /** Its entries are copied by `flush`, so they can refer to dictionaries that are added later. */
  addDict(dict: PDFDict, getOverrides: () => Entries): PDFRef {
    const ref = this.outputRefs.get(dict) ?? this.outputContext.nextRef();
    this.outputRefs.set(dict, ref);
    this.pendingCopies.push([ref, () => this.copyDict(dict, getOverrides())]);
    return ref;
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
    if (this.baseCopier) return this.baseCopier.copyAsIndirect(object);
    const ref = this.outputContext.nextRef();
    this.outputRefs.set(object, ref);
    this.pendingCopies.push([ref, () => this.copyValue(object)]);
    return ref;
  }

  copyDict(owner: PDFDict | PDFStream, overrides: Entries = {}): PDFDict {
    const entries = (owner instanceof PDFStream ? owner.dict : owner).asMap();
    for (const key in overrides) entries.delete(PDFName.of(key));
    entries.forEach((value, key) => {
      const rule = this.entryRules.get(key);
      const copy = rule ? rule(value, owner) : this.copyObject(value);
      if (copy) entries.set(key, copy);
      else entries.delete(key);
    });
    for (const [key, value] of Object.entries(overrides)) {
      if (value) entries.set(PDFName.of(key), value);
    }
    return PDFDict.fromMapWithContext(entries, this.outputContext);
  }

  /** Completes all copies. If a dictionary was added twice, the first overrides apply. */
  flush(): void {
    // `pendingCopies` is the queue of a breadth-first traversal: each copy can append to it.
    for (const [ref, createCopy] of this.pendingCopies) {
      if (!this.outputContext.lookup(ref)) this.outputContext.assign(ref, createCopy());
    }
    this.pendingCopies.length = 0;
    this.baseCopier?.flush();
  }

  private isExcluded(object: PDFObject): boolean {
    return object instanceof PDFDict && this.exclusionRules.some((rule) => rule(object));
  }

  private copyValue(object: PDFObject): PDFObject {
    if (object instanceof PDFDict) return this.copyDict(object);
    if (object instanceof PDFStream) return copyStream(object, this.copyDict(object));
    if (!(object instanceof PDFArray)) return object;
    return this.outputContext.obj(object.asArray().map((element) => this.copyObject(element)));
  }
}
