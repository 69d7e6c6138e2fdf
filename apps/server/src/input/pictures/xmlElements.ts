import { type Element, isTag } from 'domhandler';
import { Parser } from 'htmlparser2';

/** With Latin-1 as the encoding, these options preserve the bytes of all text. */
export const XML_OPTIONS = { xmlMode: true, decodeEntities: false };

export function getLocalName({ name }: Pick<Element, 'name'>): string {
  return name.slice(name.indexOf(':') + 1);
}

export function getAttribute(element: Element | undefined, localName: string): string | undefined {
  return element?.attributes.find((attribute) => getLocalName(attribute) === localName)?.value;
}

export function findAncestor(element: Element, localName: string): Element | undefined {
  const parent = findElement(element, '..');
  return !parent || getLocalName(parent) === localName ? parent : findAncestor(parent, localName);
}

/** Resolves `path`, which consists of local names and `..` separated by slashes, from `origin`. */
export function findElement(origin: Element, path: string): Element | undefined {
  return path.split('/').reduce<Element | undefined>((element, step) => {
    if (step === '..') return element?.parent && isTag(element.parent) ? element.parent : undefined;
    return element?.children.filter(isTag).find((child) => getLocalName(child) === step);
  }, origin);
}

/** Replaces the outermost elements whose local name matches `namePattern`, and builds no DOM. */
export function replaceElements(
  xml: string,
  namePattern: RegExp,
  replaceElement: (elementXml: string) => string,
): string {
  const chunks: string[] = [];
  let offset = 0;
  let startOffset = 0;
  let depth = 0;
  const parser: Parser = new Parser(
    {
      onopentagname(name) {
        if (!namePattern.test(getLocalName({ name }))) return;
        if (depth === 0) startOffset = xml.indexOf('<', parser.startIndex);
        depth += 1;
      },
      onclosetag(name) {
        if (!namePattern.test(getLocalName({ name }))) return;
        depth -= 1;
        if (depth > 0) return;
        // `endIndex` precedes any white space at the end of a closing tag.
        const endOffset = xml.indexOf('>', parser.endIndex) + 1 || xml.length;
        const elementXml = xml.slice(startOffset, endOffset);
        const replacement = replaceElement(elementXml);
        if (replacement === elementXml) return;
        chunks.push(xml.slice(offset, startOffset), replacement);
        offset = endOffset;
      },
    },
    XML_OPTIONS,
  );
  parser.end(xml);
  return chunks.join('') + xml.slice(offset);
}
