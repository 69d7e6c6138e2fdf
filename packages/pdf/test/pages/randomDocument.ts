/** Generates documents whose pages share resources in the ways that real producers do. */
import fc from 'fast-check';

import { buildPdf, formatPage, formatPageTree, formatStream } from '../support/rawPdf';

const PAGE_COUNT = 4;
export const pageIndexArbitrary = fc.nat(PAGE_COUNT - 1);

const CATEGORIES = 'XObject Pattern ExtGState Font ColorSpace Shading Properties'.split(' ');
const SHARED_RESOURCES = '5 0 R';
const [STRUCTURE_ROOT, DOCUMENT_ELEMENT] = [7, 8];
const [FIRST_PAGE, FIRST_CATEGORY, FIRST_FREE_NUMBER] = [10, 20, 30];

/** Each drawing paints its own square of this size, so that losing it changes the pixels. */
const CELL_SIZE = 30;
const BOX = `[0 0 ${CELL_SIZE} ${CELL_SIZE}]`;
const FILL = `0 0 ${CELL_SIZE} ${CELL_SIZE} re f`;
const FORM = `/Subtype/Form/BBox${BOX}`;
const GRADIENT = '<</FunctionType 2/Domain[0 1]/N 1/C0[1 1 1]/C1[1 0 0]>>';

function formatSpotColor(marker) {
  return `[/Separation/${marker}/DeviceRGB${GRADIENT}]`;
}

function formatType3Font(glyphRef, entries) {
  const metrics = `/FontBBox${BOX}/FontMatrix[.02 0 0 .02 0 0]/FirstChar 97/LastChar 97/Widths[30]`;
  const glyphs = `/Encoding<</Differences[97/a]>>/CharProcs<</a ${glyphRef}>>`;
  return `<</Type/Font/Subtype/Type3${metrics}${glyphs}${entries}>>`;
}

/** Each has a resource category, operators that use the resource `$`, and the resource's value. */
const LEAVES = {
  font: [
    'Font',
    'BT $ 30 Tf (a) Tj ET',
    (marker) => `<</Type/Font/Subtype/Type1/BaseFont/Courier/Name/${marker}>>`,
  ],
  color: ['ColorSpace', `$ cs 1 scn ${FILL}`, formatSpotColor],
  inlineImage: ['ColorSpace', '30 0 0 30 0 0 cm BI/W 1/H 1/BPC 8/CS$ ID z EI', formatSpotColor],
  properties: ['Properties', `/Span $ BDC ${FILL} EMC`, (marker) => `<</Lang(${marker})>>`],
  shading: [
    'Shading',
    '$ sh',
    (marker) =>
      `<</ShadingType 2/BBox${BOX}/Coords[0 0 30 0]/ColorSpace${formatSpotColor(marker)}/Function${GRADIENT}>>`,
  ],
};

/** Like LEAVES, for resources with content. `addContent` adds the stream and returns its reference. */
const CONTAINERS = {
  form: ['XObject', '$ Do', (addContent, resources) => addContent(FORM + resources)],
  pattern: [
    'Pattern',
    `/Pattern cs $ scn ${FILL}`,
    (addContent, resources) =>
      addContent(
        `/PatternType 1/PaintType 1/TilingType 1/BBox${BOX}/XStep 30/YStep 30${resources}`,
      ),
  ],
  softMask: [
    'ExtGState',
    `$ gs ${FILL}`,
    (addContent, resources) =>
      `<</SMask<</S/Alpha/G ${addContent(`${FORM}/Group<</S/Transparency>>${resources}`)}>>>>`,
  ],
  type3Font: [
    'Font',
    'BT $ 50 Tf (a) Tj ET',
    (addContent, resources) => formatType3Font(addContent('', '30 0 d0 '), resources),
  ],
  graphicsStateFont: [
    'ExtGState',
    '$ gs BT (a) Tj ET',
    (addContent, resources, addObject) =>
      `<</Font[${addObject(formatType3Font(addContent('', '30 0 d0 '), resources))} 50]>>`,
  ],
};

/** Content with the scope `inherited` has no /Resources. */
const scopeArbitrary = fc.constantFrom('own', 'shared', 'sharedCategories', 'inherited');
const tagArbitrary = fc.option(
  fc.record({ type: fc.constantFrom('MCR', 'OBJR'), hasPage: fc.boolean() }),
);

const drawingArbitrary = fc.record({
  pageIndexes: fc.uniqueArray(pageIndexArbitrary, { minLength: 1, maxLength: 2 }),
  annotation: fc.option(
    fc.record({
      subtype: fc.constantFrom('Stamp', 'Widget'),
      hasStates: fc.boolean(),
      scope: scopeArbitrary,
      tag: tagArbitrary,
    }),
    { freq: 2 },
  ),
  containers: fc.array(
    fc.record({
      kind: fc.constantFrom('form', ...Object.keys(CONTAINERS)),
      scope: scopeArbitrary,
      tag: tagArbitrary,
    }),
    { maxLength: 3 },
  ),
  leaf: fc.constantFrom(...Object.keys(LEAVES)),
  isLeafIndirect: fc.boolean(),
});

export const documentArbitrary = fc.record({
  pageScopes: fc.array(scopeArbitrary, { minLength: PAGE_COUNT, maxLength: PAGE_COUNT }),
  drawings: fc.array(drawingArbitrary, { minLength: 8, maxLength: 10 }),
  defaultResourcesOwner: fc.constantFrom('none', 'form', 'field'),
});

/** Every stream, tag and resource of the drawing at `drawingIndex` contains this text. */
export function getMarker(drawingIndex) {
  return `MARKER${drawingIndex}X`;
}

/** The content stream and the paragraph tag of the page at `pageIndex` contain this text. */
export function getPageMarker(pageIndex) {
  return `PAGE${pageIndex}X`;
}

function formatRef(objectNumber) {
  return `${objectNumber} 0 R`;
}

function formatCategory(resources, category) {
  const entries = resources.filter((resource) => resource.category === category);
  return `<<${[...new Set(entries)].map(({ name, value }) => `${name} ${value}`).join('')}>>`;
}

function formatResources(formatValue) {
  return `<<${CATEGORIES.map((category, index) => `/${category} ${formatValue(category, index)}`).join('')}>>`;
}

/** Returns the PDF syntax for a value of `documentArbitrary`. */
export function buildDocument({ pageScopes, drawings, defaultResourcesOwner }) {
  const objects = {};
  const [sharedResources, elementRefs, parentTreeEntries, fieldRefs] = [[], [], [], []];
  const pages = pageScopes.map((scope) => ({ scope, content: '', resources: [], annotations: [] }));
  const formatDefaultResources = (owner) =>
    owner === defaultResourcesOwner ? `/DR ${SHARED_RESOURCES}` : '';
  let nextNumber = FIRST_FREE_NUMBER;
  let nameCount = 0;

  function addObject(body) {
    objects[nextNumber] = body;
    return formatRef(nextNumber++);
  }

  function addStream(content, entries = '') {
    return addObject(formatStream(content, `${entries}/Length ${content.length}`));
  }

  /** Returns the /Resources entry of an owner, and the resources that its parent has to define. */
  function defineResources(scope, resources) {
    if (scope === 'inherited') return ['', resources];
    if (scope !== 'own') sharedResources.push(...resources);
    const value = {
      own: formatResources((category) => formatCategory(resources, category)),
      shared: SHARED_RESOURCES,
      sharedCategories: formatResources((_category, index) => formatRef(FIRST_CATEGORY + index)),
    }[scope];
    return [`/Resources ${value}`, []];
  }

  /** Without a /Pg, the tag inherits the first page. */
  function addTag({ marker, pageIndexes }, { type, hasPage }, streamRef, annotationRef?) {
    const page = hasPage ? `/Pg ${formatRef(FIRST_PAGE + pageIndexes[0])}` : '';
    const owner = annotationRef ? `/StmOwn ${annotationRef}` : '';
    const target =
      type === 'MCR' ? `/MCID 0/Stm ${streamRef}${owner}` : `/Obj ${annotationRef ?? streamRef}`;
    const entries = `/P ${formatRef(DOCUMENT_ELEMENT)}/Alt(${marker})${page}`;
    elementRefs.push(addObject(`<</S/Figure${entries}/K<</Type/${type}${target}>>>>`));
  }

  /** Returns operators and their resources. Names repeat between scopes, as those of producers do. */
  function addGraphics(drawing, [container, ...innerContainers], name) {
    const [category, operators, formatValue] = container
      ? CONTAINERS[container.kind]
      : LEAVES[drawing.leaf];
    const content = `/${drawing.marker} MP 0 g ${operators.replace('$', name)}`;
    if (!container) {
      const body = formatValue(drawing.marker);
      const value = drawing.isLeafIndirect ? addObject(body) : body;
      return { content, resources: [{ category, name, value }] };
    }
    const innerName = container.scope === 'own' ? '/R0' : `/N${nameCount++}`;
    const inner = addGraphics(drawing, innerContainers, innerName);
    const [resourcesEntry, inheritedResources] = defineResources(container.scope, inner.resources);
    const addContent = (entries, prefix = '') => addStream(prefix + inner.content, entries);
    const value = formatValue(addContent, resourcesEntry, addObject);
    if (container.kind === 'form' && container.tag) addTag(drawing, container.tag, value);
    return { content, resources: [{ category, name, value }, ...inheritedResources] };
  }

  /** The annotations of a drawing share one appearance stream. */
  function addAnnotations(drawing, graphics, x) {
    const { subtype, hasStates, scope, tag } = drawing.annotation;
    const [resourcesEntry, inheritedResources] = defineResources(scope, graphics.resources);
    const streamRef = addStream(graphics.content, FORM + resourcesEntry);
    const appearance = hasStates ? `/AS/On/AP<</N<</On ${streamRef}>>>>` : `/AP<</N ${streamRef}>>`;
    const annotationRefs = drawing.pageIndexes.map((pageIndex) => {
      const field = `/FT/Btn/Ff 65536/T(${drawing.marker}${pageIndex})${formatDefaultResources('field')}`;
      const position = `/P ${formatRef(FIRST_PAGE + pageIndex)}/Rect[${x} 210 ${x + CELL_SIZE} 240]`;
      const entries = `/F 4${position}${appearance}${subtype === 'Widget' ? field : ''}`;
      const annotationRef = addObject(`<</Subtype/${subtype}${entries}>>`);
      pages[pageIndex].annotations.push(annotationRef);
      pages[pageIndex].resources.push(...inheritedResources);
      return annotationRef;
    });
    if (subtype === 'Widget') fieldRefs.push(...annotationRefs);
    if (tag) addTag(drawing, tag, streamRef, annotationRefs[0]);
  }

  drawings.forEach((properties, drawingIndex) => {
    const drawing = { ...properties, marker: getMarker(drawingIndex) };
    const graphics = addGraphics(drawing, drawing.containers, `/R${drawingIndex}`);
    const x = drawingIndex * CELL_SIZE;
    if (drawing.annotation) return addAnnotations(drawing, graphics, x);
    for (const pageIndex of drawing.pageIndexes) {
      pages[pageIndex].content += `q 1 0 0 1 ${x} 30 cm ${graphics.content} Q\n`;
      pages[pageIndex].resources.push(...graphics.resources);
    }
  });

  const pageRefs = pages.map(({ scope, content, resources, annotations }, pageIndex) => {
    const [resourcesEntry, inheritedResources] = defineResources(scope, resources);
    sharedResources.push(...inheritedResources);
    const [pageRef, marker] = [formatRef(FIRST_PAGE + pageIndex), getPageMarker(pageIndex)];
    const contentRef = addStream(`/P<</MCID 0>>BDC /${marker} MP EMC ${content}`);
    const entries = `/Contents ${contentRef}/Annots[${annotations.join(' ')}]${resourcesEntry}`;
    objects[FIRST_PAGE + pageIndex] = formatPage(`${entries}/StructParents ${pageIndex}`);
    const paragraphRef = addObject(
      `<</S/P/P ${formatRef(DOCUMENT_ELEMENT)}/Pg ${pageRef}/K 0/ActualText(${marker})>>`,
    );
    elementRefs.push(paragraphRef);
    parentTreeEntries.push(`${pageIndex}[${paragraphRef}]`);
    return pageRef;
  });
  CATEGORIES.forEach((category, index) => {
    objects[FIRST_CATEGORY + index] = formatCategory(sharedResources, category);
  });
  const form = `/AcroForm<</Fields[${fieldRefs.join(' ')}]${formatDefaultResources('form')}>>`;
  const parentTree = `/ParentTree<</Nums[${parentTreeEntries.join(' ')}]>>`;
  return buildPdf({
    ...objects,
    1: `<</Type/Catalog/Pages 2 0 R/StructTreeRoot ${formatRef(STRUCTURE_ROOT)}${form}>>`,
    2: formatPageTree(pageRefs.join(' '), PAGE_COUNT),
    5: formatResources((_category, index) => formatRef(FIRST_CATEGORY + index)),
    [STRUCTURE_ROOT]: `<</Type/StructTreeRoot/K ${formatRef(DOCUMENT_ELEMENT)}${parentTree}>>`,
    [DOCUMENT_ELEMENT]: `<</S/Document/P ${formatRef(STRUCTURE_ROOT)}/Pg ${pageRefs[0]}/K[${elementRefs.join(' ')}]>>`,
  });
}
