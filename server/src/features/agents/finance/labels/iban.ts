import type { Phrases, RankedLabels } from './phrases';

export const IBAN_LABELS: RankedLabels = [{ any: 'iban, iban no, iban nr, iban number, iban nummer, iban code' }];

/** An IBAN on a line with one of these phrases is the buyer's. */
export const DIRECT_DEBIT_PHRASES: Phrases = {
  en: 'your account, your bank account, your iban, debited, mandate',
  de: 'ihrem konto, ihr konto, ihre iban, abgebucht, lastschrift, mandat',
  fr: 'votre compte, votre iban, prélevé, prélèvement',
  nl: 'uw rekening, uw iban, afgeschreven, incasso',
  es: 'su cuenta, domiciliación',
  it: 'vostro conto, addebito',
};
