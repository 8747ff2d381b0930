import type { Phrases, RankedLabels } from './phrases';

/** The amount due is less than the total after a payment. */
export const AMOUNT_DUE_LABELS: Phrases = {
  en: 'amount due, total due, total amount due, balance due, amount payable, total payable, to pay, please pay',
  de: 'zahlbetrag, zu zahlen, zu zahlender betrag, fälliger betrag, offener betrag, restbetrag',
  fr: 'net à payer, total à payer, à payer, à régler, montant dû, reste à payer, solde dû',
  nl: 'te betalen, totaal te betalen, te voldoen',
  es: 'total a pagar, a pagar',
  it: 'netto a pagare, totale da pagare, da pagare, importo dovuto',
};

export const TOTAL_LABELS: RankedLabels = [
  {
    en: `grand total, invoice total, total invoice, total for this invoice, invoice amount, gross total, total gross,
      gross amount, total incl, total inc, total including, total with tax, total after tax, order total`,
    de: `gesamtbetrag, rechnungsbetrag, rechnungssumme, bruttobetrag, bruttosumme, summe brutto, gesamt brutto,
      endbetrag, rechnungsendbetrag, endsumme, gesamtsumme, summe inkl, gesamt inkl, total inkl`,
    fr: 'total t t c, montant t t c, total général, total facture, total de la facture',
    nl: 'totaal incl, totaal inclusief, totaalbedrag, factuur bedrag, factuur totaal, totaal factuur, eindtotaal',
    es: 'total factura, total de la factura, importe total, total con iva, total iva incluido',
    it: 'totale fattura, totale documento, totale complessivo, importo totale, totale iva inclusa, totale ivato',
  },
  { en: 'total, total amount', de: 'gesamt, summe, brutto', fr: 'montant total', nl: 'totaal', it: 'totale' },
  AMOUNT_DUE_LABELS,
  {
    en: 'amount paid, total paid, paid, charged, amount, payment',
    de: 'betrag, bezahlt',
    fr: 'montant, payé',
    nl: 'bedrag, betaald',
    es: 'importe, pagado',
    it: 'importo, pagato',
  },
];

/** These contain the label of an amount, but mean something else. */
export const OTHER_AMOUNT_LABELS: Phrases = {
  en: `total discount, discount total, total savings, total shipping, shipping total, total weight, total hours,
    total quantity, total qty, total items, line total, previous total, last payment, previous payment,
    vat number, vat no, vat id, vat reg, vat registration, tax id, tax number, tax rate, vat rate`,
  de: `summe rabatt, gesamtbetrag der zuschläge, gesamtbetrag der abschläge, gesamt gewicht, ust id, ust id nr,
    steuer nr, mwst nr, mwst satz`,
  fr: 'total remise, n° tva, tva intracommunautaire, taux de tva',
  nl: 'totaal korting, btw nummer, btw nr, btw id',
  es: 'total descuento',
  it: 'totale sconto, partita iva, p iva',
};

/** In a row with one of these and no amount, "Total" or "VAT" heads a column of line items. */
export const LINE_ITEM_HEADINGS: Phrases = {
  en: 'description, item, items, product, service, qty, quantity, hours, unit price, unit cost, price',
  de: 'bezeichnung, beschreibung, artikel, leistung, pos, menge, anzahl, einzelpreis, preis',
  fr: 'désignation, libellé, qté, quantité, prix, p u',
  nl: 'omschrijving, aantal, prijs',
  es: 'concepto, descripción, cantidad, precio',
  it: 'descrizione, quantità, q tà, prezzo',
};
