import type { OutlineItem } from '@paperdesk/contracts';

import { withMemory } from '../pdfium/memory';
import type { PdfiumDocument } from '../pdfium/openDocument';
import type { Pdfium } from '../pdfium/pdfium';
import { readLinkTarget } from './linkTargets';

function readTitle(pdfium: Pdfium, bookmark: number): string {
  const byteCount = pdfium.FPDFBookmark_GetTitle(bookmark, 0, 0);
  return withMemory(pdfium, byteCount, (pointer) => {
    pdfium.FPDFBookmark_GetTitle(bookmark, pointer, byteCount);
    return pdfium.pdfium.UTF16ToString(pointer).replace(/\s+/g, ' ').trim();
  });
}

/** Returns the outline's items in depth-first order. An item in a cycle is listed once. */
export function readOutline(document: PdfiumDocument): OutlineItem[] {
  const { pdfium, handle } = document;
  const items: OutlineItem[] = [];
  const visitedBookmarks = new Set<number>();
  const stack = [{ bookmark: pdfium.FPDFBookmark_GetFirstChild(handle, 0), depth: 0 }];
  for (let entry = stack.pop(); entry !== undefined; entry = stack.pop()) {
    const { bookmark, depth } = entry;
    if (bookmark === 0 || visitedBookmarks.has(bookmark)) continue;
    visitedBookmarks.add(bookmark);
    const action = pdfium.FPDFBookmark_GetAction(bookmark);
    const target = readLinkTarget(document, action, pdfium.FPDFBookmark_GetDest(handle, bookmark));
    items.push({ title: readTitle(pdfium, bookmark), depth, target });
    stack.push(
      { bookmark: pdfium.FPDFBookmark_GetNextSibling(handle, bookmark), depth },
      { bookmark: pdfium.FPDFBookmark_GetFirstChild(handle, bookmark), depth: depth + 1 },
    );
  }
  return items;
}
