const MAX_URL_LENGTH = 8_000;

export interface ExternalLink {
  kind: 'website' | 'email' | 'phone';
  /** Printable ASCII, so that the address that is shown is the address that is opened. */
  url: string;
  /** The host, email address or phone number. */
  recipient: string;
}

/** The host follows the last "@" of the authority: bank.example@other.example is not the bank. */
const LINK_PATTERNS: [ExternalLink['kind'], RegExp][] = [
  ['website', /^https?:\/\/(?:[^/?#]*@)?([^/?#@]+)(?:[/?#]|$)/],
  ['email', /^mailto:([^?]*)/],
  ['phone', /^tel:(.+)/],
];

const LONE_SURROGATE = /[\uD800-\uDFFF]/u;
/** Browsers read a backslash as a slash, and other parsers do not. */
const AMBIGUOUS_CHARACTERS = /[^!-~]+|\\/g;

/** Returns null unless `uri` is an http, https, mailto or tel address. */
export function parseExternalLink(uri: string): ExternalLink | null {
  if (uri.length > MAX_URL_LENGTH || LONE_SURROGATE.test(uri)) return null;
  const url = uri
    .trim()
    .replace(/^www\./i, 'https://$&')
    // Android matches schemes case-sensitively.
    .replace(/^[a-z]+:\s*/i, (scheme) => scheme.trim().toLowerCase())
    .replace(AMBIGUOUS_CHARACTERS, encodeURIComponent);
  for (const [kind, pattern] of LINK_PATTERNS) {
    const recipient = pattern.exec(url)?.[1];
    if (recipient !== undefined) return { kind, url, recipient: recipient.replaceAll('%20', ' ') };
  }
  return null;
}
