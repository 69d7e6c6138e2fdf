import Negotiator from 'negotiator';

export const DEFAULT_LOCALE = 'en-US';

/** Formats follow the region, so `en-DE` gives `en-DE`, `de-DE` and `en-US`, in that order. */
function listCandidates(languageTag: string): string[] {
  try {
    const requested = new Intl.Locale(languageTag).maximize();
    return [requested, `und-${requested.region}`, requested.language]
      .map((tag) => new Intl.Locale(tag).maximize())
      .map(({ language, region }) => `${language}-${region}`);
  } catch {
    // `languageTag` is `*` or malformed.
    return [];
  }
}

/** Returns the element of `supportedLocales` that best matches an Accept-Language header. */
export function selectLocale(
  acceptLanguage: string | undefined,
  supportedLocales: ReadonlySet<string>,
): string {
  const tags = new Negotiator({ headers: { 'accept-language': acceptLanguage } }).languages();
  return tags.flatMap(listCandidates).find((tag) => supportedLocales.has(tag)) ?? DEFAULT_LOCALE;
}
