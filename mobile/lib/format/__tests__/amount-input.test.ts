import { expect, it } from 'vitest';

import { amountInputSchema, optionalAmountInputSchema } from '../amount-input';

it('reads typed text as money', () => {
  expect(amountInputSchema.parse({ text: '1.234,50', currency: 'EUR' })).toEqual({
    minorUnits: 123_450,
    currency: 'EUR',
  });
});

it('reads an empty optional field as null', () => {
  expect(optionalAmountInputSchema.parse({ text: ' ', currency: 'EUR' })).toBeNull();
});

it.each([
  ['', 'Enter an amount.'],
  ['1,234', 'Choose which amount you mean.'],
  ['twelve', 'Enter an amount like 1,250.00.'],
])('rejects "%s" with one message', (text, expectedMessage) => {
  const { error } = amountInputSchema.safeParse({ text, currency: 'EUR' });

  expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
