import type { Phrases, RankedLabels } from './phrases';

export const SUPPLIER_LABELS: RankedLabels = [
  {
    en: `supplier, seller, vendor, merchant, from, bill from, billed from, invoice from, receipt from, sold by, billed by,
      issued by, provided by, service provider, payable to, pay to, paid to, remit to, beneficiary, account holder`,
    de: 'lieferant, verkäufer, verkauft von, rechnungssteller, aussteller, absender, kontoinhaber, zahlungsempfänger',
    fr: 'fournisseur, vendeur, vendu par, émetteur, prestataire, bénéficiaire, à l ordre de',
    nl: 'leverancier, verkoper, verkocht door, afzender, t n v, ten name van',
    es: 'proveedor, emisor, datos del emisor, vendido por',
    it: 'fornitore, cedente prestatore, cedente, mittente, venduto da, intestato a',
  },
];

export const BUYER_LABELS: RankedLabels = [
  {
    en: `bill to, billed to, bill to address, invoice to, invoiced to, issued to, sold to, ship to, shipped to, deliver to, to,
      customer, customer name, customer details, client, buyer, recipient, attn, attention, guest name, prepared for,
      billing address, invoice address, shipping address, delivery address, account billed, account name,
      customer information, invoice for, receipt to, licensed to`,
    de: 'kunde, käufer, empfänger, rechnungsempfänger, rechnungsadresse, rechnungsanschrift, rechnung an, lieferadresse, lieferanschrift, an',
    fr: 'facturé à, facturer à, adressé à, destinataire, acheteur, adresse de facturation, adresse de livraison',
    nl: 'klant, aan, factuur aan, factuuradres, afleveradres, t a v',
    es: 'cliente, datos del cliente, facturar a, facturado a, receptor',
    it: 'destinatario, spett le, spettabile, cessionario committente, cessionario, intestatario',
  },
];

/** Matched in this letter case or in capitals, with or without the full stops. */
export const LEGAL_FORMS = `Inc., Incorporated, L.L.C., L.L.P., Ltd., Limited, Corp., Corporation, Co., plc, Pty Ltd.,
  Pte. Ltd., Pvt. Ltd., GmbH & Co. KG, GmbH, gGmbH, mbH, AG, KG, OHG, GbR, UG, e.K., e.V., eG, SE, S.A., S.A.S., S.A.S.U.,
  S.A.R.L., Sarl, Sàrl, S.à r.l., E.U.R.L., B.V., b.v., N.V., V.O.F., BVBA, S.L., S.L.U., S.r.l., s.r.l., S.p.A., S.n.c., S.a.s.,
  AB, AS, A/S, ApS, Oy, OÜ, UAB, SIA, s.r.o., Sp. z o.o., sp. z o.o., d.o.o., Kft., Lda.`;

/** A company prints these about itself, under or after its name. */
export const COMPANY_DETAIL_WORDS: Phrases = {
  any: 'www, tel, fax, iban, bic',
  en: 'phone, registered, company no, company number, abn, ein, copyright, all rights reserved',
  de: 'telefon, geschäftsführer, amtsgericht, hrb, steuernummer',
  fr: 'siret, siren, rcs, capital',
  nl: 'kvk, telefoon',
  es: 'registro mercantil, teléfono',
  it: 'rea, cap soc',
};

/** An address with one of these local parts is the supplier's. A personal address is often the buyer's. */
export const ROLE_MAILBOXES: Phrases = {
  en: `billing, support, info, hello, hi, help, sales, team, contact, mail, office, service, accounts, accounting, ar,
    finance, invoice, invoices, payments, receivables, subscription, subscriptions, orders`,
  de: 'kontakt, buchhaltung, rechnung',
  fr: 'facturation, compta',
  nl: 'administratie, klantenservice',
  es: 'facturacion, ventas',
  it: 'amministrazione',
};

/** Banks, payment services and mail hosts appear on other companies' invoices. */
export const INTERMEDIARY_NAMES: Phrases = {
  any: `bank, banque, banco, banca, sparkasse, volksbank, commerzbank, postbank, rabobank, paypal, stripe, visa,
    mastercard, gmail, outlook, hotmail, yahoo`,
};

/** A line that starts with one of these is a heading or a salutation. */
export const NON_NAME_WORDS: Phrases = {
  en: `page, original, copy, address, company, details, summary, billing, account, status, notes, terms, thank, thanks,
    dear, questions, contact, email, e mail, name, order, subscription, suite, po box`,
  de: 'seite, kopie, anschrift, herr, herrn, frau, firma, sehr geehrte, vielen dank, bankverbindung',
  fr: 'adresse, madame, monsieur, merci',
  nl: 'pagina, adres, dhr, mevr, bedankt',
  es: 'dirección, gracias',
  it: 'indirizzo, grazie',
};
