/**
 * Pages, form XObjects, patterns and Type 3 fonts can share one resource dictionary, which then
 * also lists the images and forms of removed pages. This reduces it to what each of them draws.
 */
import { PDFDict, PDFName, type PDFObject, type PDFPage, PDFStream } from '@cantoo/pdf-lib';

import { getName } from '../document/internedObjects';
import { lookupDict, lookupDicts, lookupElements, lookupValue } from '../document/lookup';
import { lookupInherited } from '../document/pages';
import { findResourceNames } from './resourceNames';

/** These hold no page content, and default color spaces apply without being named. */
export const UNPRUNED_CATEGORIES = ['ColorSpace', 'ProcSet'].map(getName);

type ResourceName = [category: string, name: PDFName];

interface ResourceUsage {
  /** The entries in use, or undefined if that cannot be determined. */
  resources?: PDFDict;
  /** The names that the content uses without defining them. Viewers look in the enclosing scope. */
  inheritedNames: ResourceName[];
}

const UNKNOWN_USAGE: ResourceUsage = { inheritedNames: [] };
const usageCache = new WeakMap<PDFObject, ResourceUsage>();

function computeUsage(
  owner: PDFDict,
  contents: readonly PDFObject[],
  resources = lookupDict(owner, 'Resources'),
  additionalNames: readonly ResourceName[] = [],
): ResourceUsage {
  const { context } = owner;
  const streams = contents.map((entry) => context.lookup(entry));
  const usedNames = findResourceNames(streams.filter((stream) => stream instanceof PDFStream));
  if (usedNames === undefined) return UNKNOWN_USAGE;

  const usedEntries: Record<string, PDFDict> = {};
  const inheritedNames = new Map<string, ResourceName>();
  function addResource([category, name]: ResourceName): void {
    const value = lookupDict(resources, category)?.get(name);
    if (value === undefined) {
      inheritedNames.set(category + name.asString(), [category, name]);
    } else if (!usedEntries[category]?.has(name)) {
      (usedEntries[category] ??= context.obj({})).set(name, value);
      getUsage(context.lookup(value)).inheritedNames.forEach(addResource);
    }
  }
  for (const [category, names] of usedNames) names.forEach((name) => addResource([category, name]));
  additionalNames.forEach(addResource);

  const usedResources = context.obj(usedEntries);
  for (const key of UNPRUNED_CATEGORIES) {
    const value = resources?.get(key);
    if (value) usedResources.set(key, value);
  }
  return { resources: usedResources, inheritedNames: [...inheritedNames.values()] };
}

function analyzeObject(object: PDFObject): ResourceUsage {
  if (object instanceof PDFStream) {
    // A form or a tiling pattern has a bounding box. An appearance stream can lack its /Subtype.
    const { dict } = object;
    const hasContent =
      lookupValue(dict, 'Subtype') === getName('Form') ||
      (lookupValue(dict, 'BBox') && !lookupValue(dict, 'ShadingType'));
    return hasContent ? computeUsage(dict, [object]) : UNKNOWN_USAGE;
  }
  if (!(object instanceof PDFDict)) return UNKNOWN_USAGE;
  const glyphs = lookupDict(object, 'CharProcs');
  if (glyphs) return computeUsage(object, glyphs.values());
  const { inheritedNames } = getUsage(lookupValue(lookupDict(object, 'SMask'), 'G'));
  return { inheritedNames };
}

function getUsage(
  object: PDFObject | undefined,
  analyze: (object: PDFObject) => ResourceUsage = analyzeObject,
): ResourceUsage {
  if (object === undefined) return UNKNOWN_USAGE;
  let usage = usageCache.get(object);
  if (usage === undefined) {
    // Ends the recursion for a form that draws itself.
    usageCache.set(object, UNKNOWN_USAGE);
    usage = analyze(object);
    usageCache.set(object, usage);
  }
  return usage;
}

/** Returns the used part of the /Resources of `owner`, or undefined if it cannot be determined. */
export function getUsedResources(owner: PDFObject): PDFDict | undefined {
  return getUsage(owner).resources;
}

function listAppearances(annotation: PDFDict): (PDFObject | undefined)[] {
  const appearance = lookupValue(lookupDict(annotation, 'AP'), 'N');
  if (!(appearance instanceof PDFDict)) return [appearance];
  return appearance.keys().map((state) => appearance.lookup(state));
}

/** Returns the names that the appearance streams of `page` use without defining them. */
export function listAppearanceNames({ node }: PDFPage): ResourceName[] {
  return lookupDicts(node, 'Annots')
    .flatMap(listAppearances)
    .flatMap((appearance) => getUsage(appearance).inheritedNames);
}

/** Like `getUsedResources`, for the own or inherited resources of `page`. */
export function getUsedPageResources(page: PDFPage): PDFDict | undefined {
  const { node } = page;
  const resources = lookupInherited(page, PDFName.Resources);
  if (!(resources instanceof PDFDict)) return undefined;
  return getUsage(node, () =>
    computeUsage(node, lookupElements(node, 'Contents'), resources, listAppearanceNames(page)),
  ).resources;
}
