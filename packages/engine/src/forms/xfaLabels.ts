const CONTAINER_NAMES = ['subform', 'subformSet', 'area', 'exclGroup', 'field'];
/** In order of preference. */
const LABEL_SELECTORS = ['assist > toolTip', 'assist > speak', 'caption > value'];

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

function indexContainers(parent: Element, prefix: string, index: Map<string, Element>): void {
  const counts = new Map<string | null, number>();
  for (const child of listNamedChildren(parent)) {
    const name = child.getAttribute('name');
    const occurrenceIndex = counts.get(name) ?? 0;
    counts.set(name, occurrenceIndex + 1);
    const qualifiedName = `${prefix}${name}[${occurrenceIndex}]`;
    index.set(qualifiedName, child);
    indexContainers(child, `${qualifiedName}.`, index);
  }
}

/** Parses an XFA template. The result returns the label of a fully qualified field name. */
export function parseXfaLabels(xmlBytes: Uint8Array): (fieldName: string) => string | undefined {
  // In its own namespace, rich text would become HTML elements, whose styles violate the CSP.
  const text = new TextDecoder().decode(xmlBytes).replaceAll('/1999/xhtml', '/rich-text');
  const xml = new DOMParser().parseFromString(text, 'text/xml');
  const template = xml.querySelector('template > subform')?.parentElement;
  const containers = new Map<string, Element>();
  if (template) indexContainers(template, '', containers);
  return (fieldName) => {
    const container = containers.get(fieldName);
    return container && readLabel(container);
  };
}
