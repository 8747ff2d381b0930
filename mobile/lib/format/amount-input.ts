import { type CurrencyCode, currencyCodeSchema, formatAmountInput, type Money, parseAmount } from '@paraph/api-schema';
import { z } from 'zod';

const ERROR_MESSAGES = { ambiguous: 'Choose which amount you mean.', invalid: 'Enter an amount like 1,250.00.' };

/** Reads the value of a `FormAmountField` as `Money`, or as null when the field is empty. */
export const optionalAmountInputSchema = z
  .object({ text: z.string(), currency: currencyCodeSchema })
  .transform(({ text, currency }, context): Money | null => {
    if (text.trim() === '') return null;
    const parsedAmount = parseAmount(text, currency);
    if (parsedAmount.status === 'parsed') return parsedAmount.amount;
    context.addIssue(ERROR_MESSAGES[parsedAmount.status]);
    return z.NEVER;
  });

export const amountInputSchema = optionalAmountInputSchema.transform((amount, context): Money => {
  if (amount) return amount;
  context.addIssue('Enter an amount.');
  return z.NEVER;
});

export type AmountInput = z.input<typeof amountInputSchema>;

/** The initial value of a `FormAmountField`. */
export function createAmountInput(amount: Money | null | undefined, defaultCurrency: CurrencyCode): AmountInput {
  if (!amount) return { text: '', currency: defaultCurrency };
  return { text: formatAmountInput(amount), currency: amount.currency };
}
