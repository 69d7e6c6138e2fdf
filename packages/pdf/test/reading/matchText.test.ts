import fc from 'fast-check';
import { expect, test } from 'vitest';

import { foldText } from '../../src/reading/foldText';
import { createQueryPattern, findMatchRanges } from '../../src/reading/matchText';

fc.configureGlobal({ seed: 1, numRuns: 500 });

function findMatches(text, query) {
  const characters = Array.from(text);
  return findMatchRanges(foldText(characters), createQueryPattern(query)).map((range) =>
    characters.slice(range.startIndex, range.endIndex).join(''),
  );
}

test.each([
  ['case', 'LEASE', 'lease'],
  ['an accent in the text', 'Résumé', 'resume'],
  ['an accent in the query', 'resume', 'résumé'.normalize('NFD')],
  ['Vietnamese tones and đ', 'hợp đồng', 'hop dong'],
  ['stroked letters', 'Łódź Ærø', 'lodz aero'],
  ['the sharp s', 'Straße', 'STRASSE'],
  ['the Turkish i', 'İSTANBUL ılık', 'istanbul ilik'],
  ['the final sigma', 'ΟΔΌΣ', 'οδος'],
  ['Cyrillic case', 'ЁЛКА', 'елка'],
  ["TeX's spacing accents", 'r´esum´e ´etait f¨ur', 'résumé était für'],
  ['ligatures', 'oﬃce ﬂoor', 'office floor'],
  ['a line break', 'security\r\ndeposit', 'security deposit'],
  ['a hyphenation', 'termi-\r\nnation', 'termination'],
  ['a hyphenation in the query', 'termination', 'termi-\nnation'],
  ['a line break after a hyphen', 'well-\nknown', 'well-known'],
  ['a soft hyphen', 'termi\u00ADnation', 'termination'],
  ['repeated and fixed spaces', 'net \u00A0 30', ' net  30 '],
  ['letter spacing', 'L E A S E 2 4', 'lease 24'],
  ['typographic quotes', '“tenant’s”', '"tenant\'s"'],
  ['smart punctuation in the query', "tenant's", 'tenant’s'],
  ['an accent as an apostrophe', 'tenant´s', "tenant's"],
  ['dashes', '2020–2024', '2020-2024'],
  ['dashes that only the query has', '123456789', '123-45-6789'],
  ['dashes that only the text has', '123-45-6789', '123 45 6789'],
  ['the boxes of a comb field', '1 2 3 4 5 6 7 8 9', '123-45-6789'],
  ['the script of digits', '2027', '٢٠٢٧'],
  ['full-width forms', 'ＰＤＦ１２', 'pdf12'],
  ['a line break in Chinese', '身份\r\n证', '身份证'],
  ['a line break in Korean', '계약\n서', '계약서'],
  ['Arabic vowels and presentation forms', 'ﻣُﺤَﻤَّﺪ', 'محمد'],
  ['Hebrew points', 'שָׁלוֹם', 'שלום'],
  ['astral letters', '𝐑𝐞𝐧𝐭 𠮷', 'rent 𠮷'],
])('a match ignores %s', (_name, text, query) => {
  expect(findMatches(`zz ${text} zz`, query)).toEqual([text]);
});

test.each([
  ['two words as one', 'the rapist', 'therapist'],
  ['two lines as one word', 'for\nm', 'form'],
  ['a regular expression', 'abc', 'a.c'],
  ['part of a Hangul syllable', '한', '하'],
  ['a voiced kana', 'が', 'か'],
  ['another Devanagari vowel', 'किल', 'कुल'],
  ['a number without its separator', '1.500', '1500'],
  ['another date with the same digits', '11-2-2027', '1-12-2027'],
  ['regrouped digits inside a longer number', '01234567890', '123-45-6789'],
])('a query does not match %s', (_name, text, query) => {
  expect(findMatches(text, query)).toEqual([]);
});

test.each(['', ' \n', '\u200B', '\u0301'])('the query %j matches nothing', (query) => {
  expect(findMatches(`a ${query} b`, query)).toEqual([]);
});

test.each(['grapheme', 'grapheme-ascii', 'binary'])('any %s string finds itself', (unit) => {
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      fc.pre(createQueryPattern(text).source !== createQueryPattern('').source);

      expect(findMatches(text, text)).not.toEqual([]);
    }),
  );
});

test('words are found however they are separated', () => {
  const word = fc.stringMatching(/^[a-zà-ö0-9.,()-]{1,6}$/);
  const separator = fc.constantFrom(' ', '  ', '\r\n', ' \n', '\u00A0', '\t');
  fc.assert(
    fc.property(fc.array(fc.tuple(word, separator), { minLength: 1 }), (parts) => {
      const query = parts.map(([text]) => text.toUpperCase()).join(' ');

      expect(findMatches(parts.flat().join(''), query)).toHaveLength(1);
    }),
  );
});
