/** Optional content properties (ISO 32000-2, 8.11.4). */
import { PDFArray, type PDFContext, PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';

import {
  isPdfString,
  lookupDict,
  lookupDicts,
  lookupElements,
  lookupValue,
} from '../document/lookup';
import type { Entries } from './objectCopier';
import type { OutputPart } from './outputParts';

const CONFIGURATION_LIST_KEYS = ['ON', 'OFF', 'Order', 'RBGroups', 'Locked', 'AS'];

interface Configuration {
  part: OutputPart;
  dict: PDFDict | undefined;
}

function getProperties({ input }: OutputPart): PDFDict | undefined {
  return lookupDict(input.document.catalog, 'OCProperties');
}

/** Copies a nested list of groups. An incomplete part omits the groups that its pages do not use. */
function copyGroupList(part: OutputPart, elements: readonly PDFObject[]): PDFObject[] {
  const { input, copier, isComplete } = part;
  return elements.flatMap((element): PDFObject | PDFObject[] => {
    const value = input.document.context.lookup(element);
    if (value instanceof PDFDict) {
      return (isComplete ? copier.copyAsIndirect(value) : copier.getOutputRef(value)) ?? [];
    }
    if (!(value instanceof PDFArray)) return isPdfString(value) ? value : [];
    const sublist = copyGroupList(part, value.asArray());
    return sublist.every(isPdfString) ? [] : copier.outputContext.obj(sublist);
  });
}

function copyConfigurationList({ part, dict }: Configuration, key: string): PDFObject[] {
  const { copier } = part;
  if (key === 'AS') {
    return lookupDicts(dict, key).map((usage) => {
      const groups = copyGroupList(part, lookupElements(usage, 'OCGs'));
      return copier.copyDict(usage, { OCGs: copier.outputContext.obj(groups) });
    });
  }
  // A base state would also apply to the groups of other parts, so it is made explicit.
  if (key === 'OFF' && lookupValue(dict, 'BaseState') === PDFName.of('OFF')) {
    const visibleGroups = new Set(lookupDicts(dict, 'ON'));
    const groups = lookupDicts(getProperties(part), 'OCGs');
    const hiddenGroups = groups.filter((group) => !visibleGroups.has(group));
    return copyGroupList(part, hiddenGroups);
  }
  return copyGroupList(part, lookupElements(dict, key));
}

/** Concatenates the lists of `configurations`. The first one supplies the other entries. */
function mergeConfigurations(configurations: Configuration[], context: PDFContext): PDFDict {
  const entries: Entries = { BaseState: undefined };
  for (const key of CONFIGURATION_LIST_KEYS) {
    const list = configurations.flatMap((item) => copyConfigurationList(item, key));
    entries[key] = list.length > 0 ? context.obj(list) : undefined;
  }
  const [first] = configurations;
  return first?.dict ? first.part.copier.copyDict(first.dict, entries) : context.obj(entries);
}

/** Returns the output's /OCProperties. The copiers must have been flushed. */
export function copyOptionalContent(
  parts: readonly OutputPart[],
  context: PDFContext,
): PDFDict | undefined {
  const groups = parts.flatMap((part) =>
    copyGroupList(part, lookupElements(getProperties(part), 'OCGs')),
  );
  if (groups.length === 0) return undefined;
  const defaults = parts
    .filter(getProperties)
    .map((part) => ({ part, dict: lookupDict(getProperties(part), 'D') }));
  const alternates = parts.flatMap((part) =>
    lookupDicts(getProperties(part), 'Configs').map((dict) => {
      const otherDefaults = defaults.filter((configuration) => configuration.part !== part);
      return mergeConfigurations([{ part, dict }, ...otherDefaults], context);
    }),
  );
  return context.obj({
    OCGs: groups,
    D: mergeConfigurations(defaults, context),
    Configs: alternates.length > 0 ? alternates : undefined,
  });
}
