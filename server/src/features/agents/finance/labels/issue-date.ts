import type { Phrases, RankedLabels } from './phrases';

export const ISSUE_DATE_LABELS: RankedLabels = [
  {
    en: `invoice date, date of invoice, date of issue, issue date, issued date, date issued, issued, issued at, invoiced on,
      billing date, bill date, billed on, document date, receipt date, credit note date, statement date, tax point`,
    de: 'rechnungs datum, datum der rechnung, ausstellungs datum, beleg datum, ausgestellt am, rechnung vom, gutschrifts datum',
    fr: `date de facture, date de la facture, date facture, date de facturation, date d émission, émise le, émis le,
      facture du, facturé le`,
    nl: 'factuur datum, datum factuur, nota datum, datum van uitgifte, uitgifte datum',
    es: 'fecha de factura, fecha de la factura, fecha factura, fecha de emisión, fecha emisión, fecha de expedición',
    it: 'data fattura, data della fattura, data di emissione, data emissione, data documento, emessa il',
  },
  { en: 'date, dated, created', de: 'datum', fr: 'en date du', es: 'fecha', it: 'data' },
  // A receipt is issued when it is paid.
  {
    en: `date paid, paid on, paid, payment date, date of payment, transaction date, charged on, purchase date,
      date of purchase, order date, order placed`,
    de: 'bezahlt am, zahlungs datum, kauf datum',
    fr: 'payé le, date de paiement, date d achat',
    nl: 'betaald op, betaal datum',
    es: 'pagado el, fecha de pago',
    it: 'pagato il, data di pagamento',
  },
];

/** A date on a line with one of these words is never the issue date by default. */
export const OTHER_DATE_WORDS: Phrases = {
  en: 'period, delivery, delivered, shipped, until, expires, renews, next, since, check in, check out, arrival, departure',
  de: 'zeitraum, leistungszeitraum, lieferdatum, lieferung, bestellung, bestelldatum, auftrag, bis',
  fr: 'période, livraison, commande, au',
  nl: 'periode, levering, leverdatum, besteldatum, orderdatum, tot',
  es: 'periodo, entrega, pedido, hasta',
  it: 'consegna, ordine, fino',
};
