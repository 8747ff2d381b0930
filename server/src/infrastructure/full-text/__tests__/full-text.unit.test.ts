import { assert, describe, expect, it } from 'vitest';

import { createExcerpt, highlightText } from '../highlights';
import { parseSearchQuery, type SearchQuery } from '../search-query';
import { buildSearchVector } from '../search-vector';
import { extractLexemes } from '../tokenizer';

function requireQuery(text: string): SearchQuery {
  const query = parseSearchQuery(text);
  assert(query);
  return query;
}

describe('extractLexemes', () => {
  it.each([
    ['Offer_v2.PDF', ['offer', 'v2', 'pdf']],
    ['Łukasz Søren Straße İstanbul', ['lukasz', 'soren', 'strasse', 'istanbul']],
    ['Ёлка ӘЛИЯ', ['елка', 'әлия']],
    ['ＰＤＦ契約書。', ['pdf', '契約', '約書', '書']],
    ['ﾃﾞｰﾀ', ['デー', 'ータ', 'タ']],
    ['계약서'.normalize('NFD'), ['계약', '약서', '서']],
    ["👍 ' \\", []],
  ])('splits and folds %s', (text, expectedLexemes) => {
    expect(extractLexemes(text)).toEqual(expectedLexemes);
  });
});

describe('buildSearchVector', () => {
  it('stops at MAX_VECTOR_BYTES', () => {
    const words = Array.from({ length: 21_000 }, (_, index) => String(index).padStart(50, 'a'));

    expect(buildSearchVector(words.join(' ')).split(' ')).toHaveLength(20_000);
  });
});

describe('highlightText', () => {
  it.each([
    ['👍 Payment paid', 'pa paym', ['Paym', 'pa']],
    ['Straße 5', 'strass', ['Straß']],
    ['Cafe\u0301s', 'cafe', ['Cafe\u0301']],
    ['明日の契約書を確認', '契約書', ['契約書']],
  ])('marks in %s the source of %s', (text, query, expectedMatches) => {
    const { highlights } = highlightText(text, requireQuery(query));

    expect(highlights.map(({ start, end }) => text.slice(start, end))).toEqual(expectedMatches);
  });
});

describe('createExcerpt', () => {
  it('cuts a long text at word boundaries around the first match', () => {
    const { text } = createExcerpt(`${'before '.repeat(50)}\n\nmatch ${'after '.repeat(50)}`, requireQuery('match'));

    expect(text).toBe(`…${'before '.repeat(4)}match${' after'.repeat(21)}…`);
  });
});
