import type { RankedLabels } from './phrases';

export const TAX_LABELS: RankedLabels = [
  {
    en: 'total tax, total taxes, tax total, total vat, vat total, total gst, tax amount, vat amount',
    de: 'steuerbetrag, summe mwst, summe ust, summe umsatzsteuer, gesamt mwst, mwst gesamt, ust gesamt, mwst betrag, ust betrag',
    fr: 'total t v a, montant t v a, montant de la tva, total des taxes',
    nl: 'totaal btw, btw totaal, btw bedrag',
    es: 'total iva, cuota iva, importe iva, total impuestos',
    it: 'totale iva, totale imposta, totale imposte, importo iva',
  },
  {
    en: 'tax, taxes, sales tax, v a t, gst, hst, pst, qst, cgst, sgst, igst',
    de: 'mwst, ust, mehrwertsteuer, umsatzsteuer, steuer',
    fr: 't v a',
    nl: 'b t w',
    es: 'i v a, igic, impuestos',
    it: 'imposta',
  },
];
