import { create, type Font } from '@cantoo/fontkit';

import type { FontAssetName } from './fontAssets';

export type { Font };
export type LoadFont = (assetName: FontAssetName) => Promise<Font>;

/** In order of preference. A font is loaded only for a grapheme that matches its pattern. */
const FONT_CANDIDATES: readonly [FontAssetName, RegExp][] = [
  ['NotoSans.ttf', /./su],
  ['NotoSansArabic.ttf', /\p{Script_Extensions=Arabic}/u],
  ['NotoSansHebrew.ttf', /\p{Script_Extensions=Hebrew}/u],
  ['NotoSansThai.ttf', /[\p{Script_Extensions=Thai}฿]/u],
  ['NotoSansSymbols2.ttf', /\p{Symbol}/u],
  ['NotoSansSC.ttf', /\P{Script=Hangul}/u],
  ['NotoSansKR.ttf', /[\p{Script_Extensions=Hangul}\p{Script_Extensions=Han}]/u],
];

export function parseFont(bytes: Uint8Array): Font {
  const font = create(bytes);
  if (!('layout' in font)) throw new TypeError('bytes hold a font collection, expected one font');
  // fontkit caches a glyph with the code points of its first use, and shapes by those. A glyph
  // first reached as a component of another would have none, and would not join in Arabic.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);
  return font;
}

function hasGlyphs(font: Font, text: string): boolean {
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Returns the first bundled font that covers all of `grapheme`, or null. */
export async function selectFont(loadFont: LoadFont, grapheme: string): Promise<Font | null> {
  for (const [assetName, pattern] of FONT_CANDIDATES) {
    if (!pattern.test(grapheme)) continue;
    const font = await loadFont(assetName);
    if (hasGlyphs(font, grapheme)) return font;
  }
  return null;
}
