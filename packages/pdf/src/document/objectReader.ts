import {
  arrayAsString,
  type PDFContext,
  type PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFParser,
  PDFRawStream,
  type PDFStream,
} from '@cantoo/pdf-lib';

import { skipToken } from './contentTokens';
import { parseName } from './objectText';

const NAME_CACHE_SIZE = 4096;
/** The most recently parsed name for each hash of a token. */
const nameCache = new Array<PDFName | undefined>(NAME_CACHE_SIZE);

/**
 * Gives pdf-lib's parser random access. By itself it reads a file front to back and ignores the
 * cross-reference sections, so it can pick a stale object, and it copies every stream.
 * Methods throw on malformed input: recovery is left to PDFium.
 */
export class ObjectReader extends PDFParser {
  private readonly source: Uint8Array;
  protected override readonly context: PDFContext;

  constructor(source: Uint8Array, context: PDFContext) {
    super(source);
    this.source = source;
    this.context = context;
  }

  seek(offset: number): this {
    this.bytes.moveTo(offset);
    return this;
  }

  readInteger(): number {
    this.skipWhitespaceAndComments();
    return this.parseRawInt();
  }

  /** Consumes `keyword` if it is the next token. */
  acceptKeyword(keyword: string): boolean {
    this.skipWhitespaceAndComments();
    return this.acceptText(keyword);
  }

  expectKeyword(keyword: string): void {
    if (!this.acceptKeyword(keyword)) {
      throw new SyntaxError(`expected keyword "${keyword}" at offset ${this.bytes.offset()}`);
    }
  }

  /** Consumes `objectNumber generationNumber obj` and returns the object number. */
  readObjectHeader(): number {
    const objectNumber = this.readInteger();
    this.readInteger();
    this.expectKeyword('obj');
    return objectNumber;
  }

  readIndirectObject(): PDFObject {
    this.readObjectHeader();
    return this.parseObject();
  }

  /** Resolves an indirect /Length and returns the stream's contents as a view of the source. */
  protected override parseDictOrStream(): PDFDict | PDFStream {
    const dict = this.parseDict();
    if (!this.acceptKeyword('stream')) return dict;
    if (!['\r\n', '\n', '\r'].some((lineEnding) => this.acceptText(lineEnding))) {
      throw new SyntaxError(`expected a line ending at offset ${this.bytes.offset()}`);
    }
    const start = this.bytes.offset();
    const end = start + dict.lookup(PDFName.Length, PDFNumber).asNumber();
    this.seek(end).expectKeyword('endstream');
    return PDFRawStream.of(dict, this.source.subarray(start, end));
  }

  /** pdf-lib's method is slow, and decodes escapes twice: it reads `/Item#2341` as `/ItemA`. */
  protected override parseName(): PDFName {
    const { source } = this;
    const start = this.bytes.offset();
    const end = skipToken(source, start);
    let hash = 0;
    for (let offset = start; offset < end; offset++) {
      hash = (31 * hash + (source[offset] ?? 0)) & (NAME_CACHE_SIZE - 1);
    }
    const name = nameCache[hash];
    if (name?.sizeInBytes() === end - start && this.acceptText(name.asString())) return name;
    this.seek(end);
    return (nameCache[hash] = parseName(arrayAsString(source.subarray(start + 1, end))));
  }

  private acceptText(text: string): boolean {
    for (let index = 0; index < text.length; index++) {
      if (this.bytes.peekAhead(index) !== text.charCodeAt(index)) return false;
    }
    this.seek(this.bytes.offset() + text.length);
    return true;
  }
}
