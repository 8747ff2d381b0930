import type { RankedLabels } from './phrases';

export const NET_LABELS: RankedLabels = [
  {
    en: `net total, total net, net amount, total net amount, net, taxable amount, taxable value, untaxed amount,
      total excluding tax, total excluding vat, total excl tax, total excl vat, total ex vat, total ex gst,
      total before tax, total without vat, amount excl vat, excl vat, excluding vat, excl tax, excluding tax, before tax`,
    de: `nettobetrag, nettosumme, summe netto, gesamt netto, gesamtbetrag netto, gesamtsumme netto,
      rechnungsbetrag netto, total netto, netto, nettowert, summe ohne mwst, rechnungssumme ohne ust, total exkl mwst,
      rechnungssumme netto, exkl mwst, exkl ust, ohne mwst, ohne ust`,
    fr: 'total h t, montant h t, montant total h t, net h t, total net h t, base h t, total hors taxes, total hors tva',
    nl: 'totaal excl btw, totaal exclusief btw, totaalbedrag excl btw, bedrag excl btw, excl btw, exclusief btw',
    es: 'base imponible, total base imponible, importe neto, total neto, total sin iva',
    it: 'imponibile, totale imponibile, totale netto, totale iva esclusa',
  },
  {
    en: 'sub total',
    de: 'zwischensumme, zwischentotal, warenwert',
    fr: 'sous total',
    nl: 'sub totaal',
    it: 'sub totale',
  },
];
