import type { Phrases, RankedLabels } from './phrases';

export const DUE_DATE_LABELS: RankedLabels = [
  {
    en: 'due date, date due, payment due, payment due date, invoice due date, due on, due by, pay by, payable by, pay before, payment deadline',
    de: 'fälligkeits datum, fälligkeit, fällig, zahlbar bis, zahlungsziel, zahlungstermin, zu zahlen bis, netto bis, ohne abzug bis',
    fr: `date d échéance, date échéance, échéance, date limite de paiement, date limite de règlement, à payer avant,
      à régler avant, payable avant`,
    nl: 'verval datum, vervalt op, uiterste betaaldatum, betalen voor, te voldoen voor',
    es: 'fecha de vencimiento, fecha vencimiento, vencimiento, vence, fecha límite de pago',
    it: 'data di scadenza, data scadenza, scadenza, scadenze, scadenza pagamento, pagare entro',
  },
  {
    en: 'due, no later than',
    de: 'bis zum, bis spätestens',
    fr: 'au plus tard',
    nl: 'uiterlijk',
    es: 'antes del',
    it: 'entro il',
  },
];

/** These introduce a number of days after the issue date. */
export const PAYMENT_TERM_LABELS: Phrases = {
  en: 'terms, payment term, due within, due in, payable within, pay within, payment within, paid within',
  de: 'zahlbar, zahlungsziel, zahlungsbedingungen, zahlung innerhalb, überweisen sie',
  fr: 'conditions de paiement, conditions de règlement, délai de paiement, payable sous, payable à, paiement à, règlement à',
  nl: 'betalingstermijn, betaaltermijn, betaling binnen, betalen binnen, bedrag binnen',
  es: 'condiciones de pago, plazo de pago, forma de pago, pago a',
  it: 'pagamento',
};

export const DAY_WORDS: Phrases = {
  en: 'days',
  de: 'tage, tagen',
  fr: 'jours',
  nl: 'dagen',
  es: 'días',
  it: 'giorni, gg',
};

/** Such a term counts from the end of a month, by a convention that the invoice does not state. */
export const MONTH_END_TERMS: Phrases = {
  en: 'eom, end of month',
  de: 'monatsende',
  fr: 'fin de mois',
  es: 'fin de mes',
  it: 'fine mese, f m, d f f m',
};

export const IMMEDIATE_PAYMENT_TERMS: Phrases = {
  en: 'due on receipt, due upon receipt, payable on receipt, payable upon receipt, due immediately',
  de: 'sofort fällig, zahlbar sofort, sofort zahlbar, sofort ohne abzug',
  fr: 'payable à réception, paiement à réception, à réception de facture, paiement comptant',
  nl: 'per omgaande, direct te betalen',
  es: 'al contado',
  it: 'rimessa diretta, vista fattura',
};
