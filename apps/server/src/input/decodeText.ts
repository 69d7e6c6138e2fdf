import { isUtf8 } from 'node:buffer';

import { decodeBuffer } from 'encoding-sniffer';

/** The Windows code pages in which Word and Excel read legacy text, by locale. */
const CODE_PAGES: [locales: RegExp, encoding: string][] = [
  [/^(bs|cs|hr|hu|pl|ro|sk|sl|sq)-/, 'windows-1250'],
  [/^(be|bg|kk|mk|ru|sr|uk)-/, 'windows-1251'],
  [/^el-/, 'windows-1253'],
  [/^(az|tr)-/, 'windows-1254'],
  [/^he-/, 'windows-1255'],
  [/^(ar|fa|ur)-/, 'windows-1256'],
  [/^(et|lt|lv)-/, 'windows-1257'],
  [/^vi-/, 'windows-1258'],
  [/^th-/, 'windows-874'],
  [/^ja-/, 'shift_jis'],
  [/^ko-/, 'euc-kr'],
  [/^zh-(CN|SG)/, 'gbk'],
  [/^zh-/, 'big5'],
];

/** A byte order mark, `charset` or a charset declared in `bytes` takes precedence over `locale`. */
export function decodeText(bytes: Buffer, locale: string, charset?: string): string {
  const codePage = CODE_PAGES.find(([locales]) => locales.test(locale))?.[1] ?? 'windows-1252';
  return decodeBuffer(bytes, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: isUtf8(bytes) ? 'utf-8' : codePage,
  });
}
