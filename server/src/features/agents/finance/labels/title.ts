import type { Phrases } from './phrases';

export const INVOICE_TITLES: Phrases = {
  en: 'invoice, receipt, your bill, bill no, bill number, bill date, billing statement, payment confirmation',
  de: `rechnung, rechnungs nummer, rechnungs nr, rechnungs datum, handelsrechnung, teilrechnung, abschlagsrechnung,
    schlussrechnung, sammelrechnung, quittung, kassenbon, beleg, zahlungsbeleg`,
  fr: 'facture, reçu, note d honoraires',
  nl: 'factuur, factuur nummer, factuur nr, factuur datum, kwitantie, kassabon',
  es: 'factura, recibo',
  it: 'fattura, ricevuta, parcella, scontrino',
};

export const CREDIT_NOTE_TITLES: Phrases = {
  en: 'credit note, credit memo',
  de: 'gutschrift, stornorechnung',
  fr: 'avoir',
  nl: 'credit nota, credit factuur',
  es: 'nota de crédito, factura de abono',
  it: 'nota di credito',
};

/** These documents can also have a number, a date and a total. */
export const OTHER_TITLES: Phrases = {
  en: 'quote, quotation, estimate, proposal, purchase order, delivery note, packing slip, agreement, contract, policy, payslip',
  de: 'angebot, kostenvoranschlag, bestellung, auftragsbestätigung, lieferschein, vertrag',
  fr: 'devis, bon de commande, bon de livraison, contrat',
  nl: 'offerte, pakbon, orderbevestiging, overeenkomst',
  es: 'presupuesto, albarán, contrato',
  it: 'preventivo, offerta, contratto',
};
