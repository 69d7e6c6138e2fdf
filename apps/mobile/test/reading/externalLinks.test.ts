import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseExternalLink } from '../../src/features/reading/externalLinks';

test.each([
  ['https://example.com/a?b=%20#c', 'https://example.com/a?b=%20#c', 'example.com'],
  [' HTTP://example.com/a b\r', 'http://example.com/a%20b', 'example.com'],
  ['www.example.com', 'https://www.example.com', 'www.example.com'],
  ['https://bank.example@other.example/', 'https://bank.example@other.example/', 'other.example'],
  ['https://example.com/\u202Efdp', 'https://example.com/%E2%80%AEfdp', 'example.com'],
  ['mailto: jo@example.com?subject=Hi', 'mailto:jo@example.com?subject=Hi', 'jo@example.com'],
  ['tel:+1 555 0100', 'tel:+1%20555%200100', '+1 555 0100'],
])('%j opens as %s', (uri, url, recipient) => {
  expect(parseExternalLink(uri)).toMatchObject({ url, recipient });
});

test.each([
  'javascript:alert(1)//https://example.com',
  'file:///lease.pdf',
  'content://documents/1',
  'intent://example.com#Intent;scheme=https;end',
  'data:text/html,a',
  'sms:5550100',
  'x\nhttps://example.com',
  'https://',
  'other.pdf',
  'https://example.com/\uD800',
  '',
])('%j is refused', (uri) => {
  expect(parseExternalLink(uri)).toBeNull();
});

test('the host that is shown is the host that a browser opens', () => {
  const unit = fc.constantFrom('a.example', 'b.example', '@', '\\', '/', '?', '#', '\t', ' ');
  const property = fc.property(fc.string({ unit }), (text) => {
    const link = parseExternalLink(`https://${text}`);
    fc.pre(link !== null && URL.canParse(link.url));

    expect(new URL(link.url).host).toBe(link.recipient);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
