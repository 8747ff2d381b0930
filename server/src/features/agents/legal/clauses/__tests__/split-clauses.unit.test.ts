import { describe, expect, it } from 'vitest';

import { splitClauses } from '../split-clauses';

function getTitles(...pages: string[]): (string | null)[] {
  return splitClauses(pages).map(({ title }) => title);
}

function getSentences(...pages: string[]): string[] {
  return splitClauses(pages).flatMap(({ sentences }) => sentences.map(({ text }) => text));
}

describe('clause titles', () => {
  it.each([
    ['11.2 Liability\nThe Seller is liable.', '11.2 Liability'],
    ['11.2 Liability. The Seller is liable.', '11.2 Liability'],
    ['11.2 Liability: Norvik is liable.', '11.2 Liability'],
    ['11.2 Liability The Seller is liable.', '11.2 Liability'],
    ['11. Liability\n11.2 The Seller is liable.', '11.2 Liability'],
    ['11 Limits of liability\nThe Seller is liable.', '11 Limits of liability'],
    ['§ 11 Liability\n(1) The Seller is liable.', '11 Liability'],
    ['ARTICLE XI\nLIABILITY\nThe Seller is liable.', 'XI LIABILITY'],
    ['Liability\n\nThe Seller is liable.', 'Liability'],
    ['The Seller is liable.', null],
  ])('reads %j as %j', (page, expectedTitle) => {
    expect(getTitles(page)).toEqual([expectedTitle]);
  });

  it('applies an unnumbered heading only to the section below it', () => {
    const page = 'Delivery\n\n3.1 Goods are sent by road.\n\n3.2 Pallets are returned.\n\n4.1 Prices are fixed.';

    expect(getTitles(page)).toEqual(['3.1 Delivery', '3.2 Delivery', '4.1']);
  });

  it('finds sections that share a line', () => {
    expect(getTitles('1. Price. Prices are fixed. 2. Delivery. Goods are sent by road.')).toEqual([
      '1 Price',
      '2 Delivery',
    ]);
  });

  it('does not start a clause at a cross-reference that wraps', () => {
    expect(getTitles('2. Price\nPrices are listed in Section\n4.1. They are fixed.')).toEqual(['2 Price']);
  });
});

describe('sentences', () => {
  it('joins wrapped lines', () => {
    expect(getSentences('The Seller shall deliver to the\nBuyer each week. Pallets are\nreturned.')).toEqual([
      'The Seller shall deliver to the Buyer each week.',
      'Pallets are returned.',
    ]);
  });

  it('continues after an abbreviation', () => {
    expect(getSentences('Prices are in U.S. Dollars.')).toEqual(['Prices are in U.S. Dollars.']);
  });

  it('keeps a list with its lead-in', () => {
    expect(getSentences('The Seller shall:\n\n(a) pack the goods; and\n\n(b) load them.')).toEqual([
      'The Seller shall: (a) pack the goods; and (b) load them.',
    ]);
  });

  it('joins a sentence across the header and footer of a page break', () => {
    const pages = [
      'Supply Agreement\n\nThe Seller shall deliver\n\nNorvik | Page 1 of 2',
      'Supply Agreement\n\neach week.\n\nNorvik | Page 2 of 2',
    ];

    expect(getSentences(...pages)).toEqual(['The Seller shall deliver each week.']);
  });

  it('keeps a sentence that is repeated on every page', () => {
    expect(getSentences('Invoices are payable within 60 days.', 'Invoices are payable within 60 days.')).toHaveLength(
      2,
    );
  });

  it('omits the table of contents', () => {
    expect(getSentences('1. Price ........ 2\n2. Delivery ........ 3', '1. Price\nPrices are fixed.')).toEqual([
      'Prices are fixed.',
    ]);
  });

  it('returns none for blank pages', () => {
    expect(getSentences('', ' \n')).toEqual([]);
  });
});
