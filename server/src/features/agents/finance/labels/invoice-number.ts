import type { RankedLabels } from './phrases';

export const INVOICE_NUMBER_LABELS: RankedLabels = [
  {
    en: 'credit note number, credit note no, credit note #, credit memo number, credit memo no, credit memo #',
    de: 'gutschrift nummer, gutschrifts nummer, gutschrift nr, gutschrifts nr',
    fr: 'avoir n°, avoir numéro, n° avoir, n° d avoir, numéro d avoir',
    nl: 'creditnota nummer, creditnota nr, creditfactuur nummer',
    es: 'factura rectificativa nº, nota de crédito nº',
    it: 'nota di credito n, nota di credito n°, nota di credito nr',
  },
  {
    en: `invoice number, invoice no, invoice nr, invoice num, invoice #, invoice id, invoice ref, invoice reference,
      inv no, inv #, bill number, bill no, bill #`,
    de: `rechnungs nummer, rechnungs nr, rechnung nummer, rechnung nr, rechnung no, rechn nr, re nr, rg nr,
      handelsrechnung nr, teilrechnung nr, abschlagsrechnung nr, schlussrechnung nr, sammelrechnung nr`,
    fr: `facture n°, facture n, facture nr, facture numéro, n° de facture, n° de la facture, n° facture,
      numéro de facture, numéro de la facture, numéro facture, référence facture, réf facture`,
    nl: 'factuur nummer, factuur nr, factuur no, fact nr, nota nummer, nota nr',
    es: 'factura nº, factura n, factura núm, factura número, nº de factura, nº factura, número de factura, número factura, núm factura',
    it: 'fattura n, fattura n°, fattura nr, fattura numero, n fattura, n° fattura, nr fattura, numero fattura, numero di fattura',
  },
  {
    en: 'invoice, tax invoice, vat invoice, credit note, credit memo',
    de: 'rechnung, gutschrift',
    fr: 'facture, avoir',
    nl: 'factuur, creditnota',
    es: 'factura',
    it: 'fattura',
  },
  {
    en: 'receipt number, receipt no, receipt #, receipt id, receipt, document number, document no, statement number',
    de: 'beleg nummer, beleg nr, quittungs nummer, quittung nr, bon nr, dokument nummer, dokument nr',
    fr: 'reçu n°, numéro de reçu, n° de pièce, ticket n°, n° de document',
    nl: 'bon nummer, document nummer',
    es: 'recibo nº, número de recibo, nº de documento, folio',
    it: 'ricevuta n, numero ricevuta, numero documento, n documento, documento n',
  },
  { any: '#, n°, nr, number, nummer, numéro' },
  { en: 'transaction id, transaction number, reference number, order number, order no, order #, order id' },
];
