import type { FontAssetName } from '@paperdesk/pdf/text/fontAssets';
import { parseFont, type Font } from '@paperdesk/pdf/text/fonts';

import type { RequestContext } from '../requestContext';

/** Kept between requests, because each keystroke lays the text out again. */
const fonts = new Map<FontAssetName, Font>();

export async function loadFont(assetName: FontAssetName, context: RequestContext): Promise<Font> {
  const font = fonts.get(assetName) ?? parseFont(await context.readAsset(assetName));
  fonts.set(assetName, font);
  return font;
}
