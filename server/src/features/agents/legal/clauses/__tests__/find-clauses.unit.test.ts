import { describe, expect, it } from 'vitest';

import { findClauses } from '../find-clauses';

describe('findClauses', () => {
  it('returns the quote with its page number and section title', () => {
    const pages = ['1. Price\nPrices are fixed.', '', '11. Liability\n11.2 The Buyer’s liability is\nunlimited.'];

    expect(findClauses(pages).uncapped_liability).toMatchObject([
      { quote: 'The Buyer’s liability is unlimited.', pageNumber: 3, sectionTitle: '11.2 Liability' },
    ]);
  });

  it('returns the first page of a quote that spans two', () => {
    expect(findClauses(['Invoices are payable\n\n1', 'within 60 days.\n\n2']).payment_terms).toMatchObject([
      { quote: 'Invoices are payable within 60 days.', pageNumber: 1 },
    ]);
  });

  it('returns every match of a category, best first', () => {
    const page = '1. Neither party is liable for indirect loss.\n2. Total liability is limited to EUR 5,000.';

    expect(findClauses([page]).liability_cap.map(({ sectionTitle }) => sectionTitle)).toEqual(['2', '1']);
  });

  it('quotes from the first matching sentence of a clause to the last', () => {
    const page = 'Prices are fixed. Fees are payable within 30 days. VAT is added. Costs are payable within 10 days.';

    expect(findClauses([page]).payment_terms).toMatchObject([
      {
        quote: 'Fees are payable within 30 days. VAT is added. Costs are payable within 10 days.',
        sentences: [{ text: 'Fees are payable within 30 days.' }, { text: 'Costs are payable within 10 days.' }],
      },
    ]);
  });

  it('classifies an ambiguous sentence by its heading', () => {
    const page =
      '7. Support\nThis obligation lasts for two years.\n8. Confidentiality\nThis obligation lasts for five years.';

    expect(findClauses([page]).confidentiality).toMatchObject([{ sectionTitle: '8 Confidentiality' }]);
  });

  it('reads a list item with the lead-in of an earlier sentence', () => {
    const page = 'The Dealer shall not:\n(a) Alter the goods in any way.\n(b) Sell any goods that compete with them.';

    expect(findClauses([page]).non_compete).toMatchObject([{ quote: '(b) Sell any goods that compete with them.' }]);
  });

  it('limits a quote to 2,000 characters when the text has no punctuation', () => {
    const matches = findClauses(['the liability of the seller is limited to the price and '.repeat(200)]).liability_cap;

    expect(matches[0]?.quote.length).toBeLessThanOrEqual(2000);
  });

  it('returns an empty list for an absent category', () => {
    expect(findClauses(['Prices are fixed.']).insurance).toEqual([]);
  });
});
