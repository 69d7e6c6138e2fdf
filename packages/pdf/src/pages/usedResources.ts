/**
 * Pages, form XObjects, patterns and Type 3 fonts can share one resource dictionary, which then
 * also lists the images and forms of removed pages. This reduces it to what each of them draws.
 */
import { PDFDict, PDFName, type PDFObject, type PDFPage, PDFStream } from '@cantoo/pdf-lib';

import { summarizeContent } from '../document/contentSummary';
import { getName } from '../document/internedObjects';
import { lookupDict, lookupDicts, lookupElements, lookupValue } from '../document/lookup';
import { lookupInherited } from '../document/pages';
import { DEFAULT_COLOR_SPACE_NAMES, listColorSpaceNames } from './colorSpaceNames';

/** The normal, rollover and down appearances (ISO 32000-2, 12.5.5). */
const APPEARANCE_KEYS = ['N', 'R', 'D'];

type ResourceName = [category: string, name: PDFName];

interface ResourceUsage {
  /** The entries in use, or undefined if that cannot be determined. */
  resources?: PDFDict;
  /** The names that the content uses without defining them. Viewers look in the enclosing scope. */
  inheritedNames: ResourceName[];
  /** The number of marked-content identifiers in the content itself. */
  mcidCount: number;
}

const UNKNOWN_USAGE: ResourceUsage = { inheritedNames: [], mcidCount: 0 };
const usageCache = new WeakMap<PDFObject, ResourceUsage>();

function listColorSpaces(object: PDFObject): ResourceName[] {
  return listColorSpaceNames(object).map((name) => ['ColorSpace', name]);
}

function computeUsage(
  owner: PDFDict,
  contents: readonly PDFObject[],
  resources = lookupDict(owner, 'Resources'),
  additionalNames: readonly ResourceName[] = [],
): ResourceUsage {
  const { context } = owner;
  const streams = contents.map((entry) => context.lookup(entry));
  const summary = summarizeContent(streams.filter((stream) => stream instanceof PDFStream));
  if (summary === undefined) return UNKNOWN_USAGE;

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
  for (const [category, names] of summary.names) {
    names.forEach((name) => addResource([category, name]));
  }
  additionalNames.forEach(addResource);
  listColorSpaces(owner).forEach(addResource);
  for (const name of DEFAULT_COLOR_SPACE_NAMES) addResource(['ColorSpace', name]);

  const ProcSet = resources?.get(getName('ProcSet'));
  const usedResources = context.obj({ ...usedEntries, ProcSet });
  return {
    resources: usedResources,
    inheritedNames: [...inheritedNames.values()],
    mcidCount: summary.mcidCount,
  };
}

function analyzeObject(object: PDFObject): ResourceUsage {
  if (object instanceof PDFStream) {
    // A form or a tiling pattern has a bounding box. An appearance stream can lack its /Subtype.
    const { dict } = object;
    const hasContent =
      lookupValue(dict, 'Subtype') === getName('Form') ||
      (lookupValue(dict, 'BBox') && !lookupValue(dict, 'ShadingType'));
    if (hasContent) return computeUsage(dict, [object]);
  }
  if (!(object instanceof PDFDict)) {
    return { ...UNKNOWN_USAGE, inheritedNames: listColorSpaces(object) };
  }
  const glyphs = lookupDict(object, 'CharProcs');
  if (glyphs) return computeUsage(object, glyphs.values());
  // A graphics state can select a soft mask and a font.
  const softMask = lookupValue(lookupDict(object, 'SMask'), 'G');
  const font = object.context.lookup(lookupElements(object, 'Font')[0]);
  const inheritedNames = [softMask, font].flatMap((child) => getUsage(child).inheritedNames);
  return { ...UNKNOWN_USAGE, inheritedNames: [...inheritedNames, ...listColorSpaces(object)] };
}

export function getUsage(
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

function listAnnotationAppearances(annotation: PDFDict): (PDFObject | undefined)[] {
  return APPEARANCE_KEYS.flatMap((key) => {
    const appearance = lookupValue(lookupDict(annotation, 'AP'), key);
    if (!(appearance instanceof PDFDict)) return [appearance];
    return appearance.keys().map((state) => appearance.lookup(state));
  });
}

/** Returns the appearance streams of the annotations of `page`, for every mode and state. */
export function listPageAppearances({ node }: PDFPage): PDFStream[] {
  return lookupDicts(node, 'Annots')
    .flatMap(listAnnotationAppearances)
    .filter((appearance) => appearance instanceof PDFStream);
}

/** Returns the names that the appearance streams of `page` use without defining them. */
export function listAppearanceNames(page: PDFPage): ResourceName[] {
  return listPageAppearances(page).flatMap((appearance) => getUsage(appearance).inheritedNames);
}

/** Like `getUsage`, for the content of `page` and its own or inherited resources. */
export function getPageUsage(page: PDFPage): ResourceUsage {
  const { node } = page;
  const resources = lookupInherited(page, PDFName.Resources);
  if (!(resources instanceof PDFDict)) return UNKNOWN_USAGE;
  return getUsage(node, () =>
    computeUsage(node, lookupElements(node, 'Contents'), resources, listAppearanceNames(page)),
  );
}

/** Like `getUsedResources`, for `page`. */
export function getUsedPageResources(page: PDFPage): PDFDict | undefined {
  return getPageUsage(page).resources;
}
