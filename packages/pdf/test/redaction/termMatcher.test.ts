import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CoveredTerms } from '../../src/redaction/coveredTerms';

test.each([
  ['Smith', 'SMITH lease', '*** lease'],
  ['Müller', 'Mu\u0308ller, Muller', '***, ***'],
  ['Straße', 'STRASSE', '***'],
  ['ofﬁce', 'Office hours', '*** hours'],
  ['123-45-6789', 'ssn123456789', 'ssn***'],
  ['123456789', '123 45 6789', '***'],
  ['John Smith', 'smith_john.docx', '***_***.docx'],
  ['Smith', 'JSmith2024', 'J***2024'],
  ['Ann', 'Ann: annual report', '***: annual report'],
  ['here', 'the rest', 'the rest'],
  ['山田', '山田様の契約', '***様の契約'],
  ['a', 'a list', 'a list'],
])('covering %j turns %j into %j', (coveredText, text, expected) => {
  expect(new CoveredTerms([coveredText]).createMatcher().replaceMatches(text)).toBe(expected);
});

test.each([
  ['kept outside the covered phrase', 'the tenant, or Okafor', 'the tenant, or ***'],
  ['replaced inside the covered phrase', 'The tenant Okafor', '***'],
])('an exempt word is %s', (_description, text, expected) => {
  const terms = new CoveredTerms(['the tenant Okafor']);

  terms.exemptWords('Duties of the tenant');

  expect(terms.createMatcher().replaceMatches(text)).toBe(expected);
});

test('replaceMatches leaves no match', () => {
  const text = fc.string({ unit: fc.constantFrom(...'abßﬁé\u03011山 -*\n'), maxLength: 30 });
  fc.assert(
    fc.property(text, text, text, (coveredText, prefix, suffix) => {
      const matcher = new CoveredTerms([coveredText]).createMatcher();
      expect(matcher.hasMatch(matcher.replaceMatches(prefix + coveredText + suffix))).toBe(false);
    }),
    { seed: 1, numRuns: 500 },
  );
});
