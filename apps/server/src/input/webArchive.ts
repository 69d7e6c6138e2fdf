import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { AppError } from '@paperdesk/contracts';
import { Splitter, type MessageChunk, type SplitterChunk } from '@zone-eu/mailsplit';

import { assertExpandedSize } from './archive';
import { decodeText } from './decodeText';

const IMAGE_SOURCE_PATTERN = /\bsrc=["']([^"']+)["']/gi;
/** The main page of a workbook with several sheets only lists them. */
const SHEET_LIST_PATTERN = /<(frameset|x:WorksheetSource)\s/i;
const HIDDEN_SHEET_PATTERN = /<x:Visible>\s*Sheet(Very)?Hidden/i;
/** The frame in which Excel links to each visible sheet. */
const TAB_STRIP_NAME = 'tabstrip.htm';

interface Part {
  fileName: string;
  contentType: string;
  charset: string | undefined;
  content: Buffer;
}

async function readParts(bytes: Buffer): Promise<Part[]> {
  const splitter = new Splitter();
  splitter.end(bytes);
  const bodies = new Map<MessageChunk['node'], Buffer[]>();
  for await (const chunk of splitter as AsyncIterable<SplitterChunk>) {
    if (chunk.type === 'node') bodies.set(chunk, []);
    if (chunk.type === 'body') bodies.get(chunk.node)?.push(chunk.value);
  }
  return Promise.all(
    [...bodies].map(async ([node, body]) => ({
      fileName: path.win32.basename(node.headers ? node.headers.getFirst('Content-Location') : ''),
      contentType: node.contentType || '',
      charset: node.charset || undefined,
      content: await buffer(node.getDecoder().end(Buffer.concat(body))),
    })),
  );
}

/** LibreOffice detects the format of an image by its content. */
function inlineImages(html: string, parts: Part[]): string {
  const contents = new Map(parts.map((part) => [part.fileName, part.content]));
  let expandedBytes = 0;
  return html.replace(IMAGE_SOURCE_PATTERN, (attribute, url: string) => {
    const base64 = contents.get(path.win32.basename(url))?.toString('base64');
    if (base64 === undefined) return attribute;
    expandedBytes += base64.length;
    assertExpandedSize(expandedBytes);
    return `src="data:application/octet-stream;base64,${base64}"`;
  });
}

/** Returns the document or the visible sheets of an MHTML file as self-contained HTML. */
export async function readWebArchive(bytes: Buffer, locale: string): Promise<string> {
  const parts = await readParts(bytes).catch((cause: unknown) => {
    throw new AppError('unsupported', 'web archive is damaged', { cause });
  });
  const pages = parts
    .filter((part) => part.contentType === 'text/html')
    .map((part) => ({ ...part, html: decodeText(part.content, locale, part.charset) }));
  const [mainPage, ...frames] = pages;
  if (mainPage === undefined) throw new AppError('unsupported', 'web archive has no HTML part');
  if (!SHEET_LIST_PATTERN.test(mainPage.html)) return inlineImages(mainPage.html, parts);

  const sheetLinks = (frames.find((frame) => frame.fileName === TAB_STRIP_NAME) ?? mainPage).html;
  return frames
    .filter(
      ({ fileName, html }) => sheetLinks.includes(fileName) && !HIDDEN_SHEET_PATTERN.test(html),
    )
    .map((sheet) => sheet.html)
    .join('\n');
}
