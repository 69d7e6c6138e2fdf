import type { PdfiumDocument } from '@paperdesk/pdf/pdfium/openDocument';

const CONTAINER_NAMES = ['subform', 'subformSet', 'area', 'exclGroup', 'field'];
/** In order of preference. */
const LABEL_SELECTORS = ['assist > toolTip', 'assist > speak', 'caption > value'];

/** A form is read before it is filled, and parsing its template is half of the time of each. */
const labelCache = new WeakMap<PdfiumDocument, Map<string, string>>();

function readLabel(element: Element): string | undefined {
  return LABEL_SELECTORS.map((selector) =>
    element.querySelector(`:scope > ${selector}`)?.textContent?.replace(/\s+/g, ' ').trim(),
  ).find(Boolean);
}

/** An unnamed container is transparent in the names of its descendants. */
function listNamedChildren(parent: Element): Element[] {
  return [...parent.children]
    .filter(({ localName }) => CONTAINER_NAMES.includes(localName))
    .flatMap((child) => (child.hasAttribute('name') ? [child] : listNamedChildren(child)));
}

function collectLabels(parent: Element, prefix: string, labels: Map<string, string>): void {
  const counts = new Map<string | null, number>();
  for (const child of listNamedChildren(parent)) {
    const name = child.getAttribute('name');
    const occurrenceIndex = counts.get(name) ?? 0;
    counts.set(name, occurrenceIndex + 1);
    const qualifiedName = `${prefix}${name}[${occurrenceIndex}]`;
    const label = readLabel(child);
    if (label) labels.set(qualifiedName, label);
    collectLabels(child, `${qualifiedName}.`, labels);
  }
}

function parseLabels(xmlBytes: Uint8Array | undefined): Map<string, string> {
  const labels = new Map<string, string>();
  if (xmlBytes === undefined) return labels;
  // In its own namespace, rich text would become HTML elements, whose styles violate the CSP.
  const text = new TextDecoder().decode(xmlBytes).replaceAll('/1999/xhtml', '/rich-text');
  const xml = new DOMParser().parseFromString(text, 'text/xml');
  const template = xml.querySelector('template > subform')?.parentElement;
  if (template) collectLabels(template, '', labels);
  return labels;
}

/** Returns the labels in the XFA template of `source`, by fully qualified field name. */
export function getXfaLabels(
  source: PdfiumDocument,
  readTemplate: () => Uint8Array | undefined,
): Map<string, string> {
  const labels = labelCache.get(source) ?? parseLabels(readTemplate());
  labelCache.set(source, labels);
  return labels;
}
