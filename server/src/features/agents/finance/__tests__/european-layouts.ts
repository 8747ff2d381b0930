import type { InvoiceLayout } from './english-layouts';

export const EUROPEAN_LAYOUTS: InvoiceLayout[] = [
  {
    name: 'a German letter with a sender line, two rates and an early payment discount',
    layout: `
Völker & Söhne GmbH & Co. KG · Lindenstraße 8 · 33602 Bielefeld

Radhaus Süd GmbH                          Kunden-Nr.:       20417
Marktplatz 3                              Rechnungs-Nr.:    RE 2027-0815
79098 Freiburg                            Lieferdatum:      28.04.2027
                                          Datum:            03.05.2027
*Rechnung*

Pos.   Bezeichnung            Menge       Einzelpreis       Gesamt
1      Speichen               2.000       0,60 €            1.200,00 €
2      Handbuch               10          20,00 €           200,00 €

                              Summe netto                   1.400,00 €
                              zzgl. 19 % MwSt.              228,00 €
                              zzgl. 7 % MwSt.               14,00 €
                              Gesamtbetrag inkl. MwSt.      1.642,00 €

Zahlbar innerhalb 10 Tagen mit 2 % Skonto oder 30 Tagen ohne Abzug.
Teuto Bank AG · USt-IdNr. DE123456789 · IBAN DE89 3704 0044 0532 0130 00`,
    expected: {
      supplier: 'Völker & Söhne GmbH & Co. KG',
      invoiceNumber: 'RE 2027-0815',
      issueDate: '2027-05-03',
      dueDate: '2027-06-02',
      currency: 'EUR',
      net: 1400,
      tax: 242,
      total: 1642,
      iban: 'DE89370400440532013000',
    },
  },
  {
    name: 'a Swiss invoice dated after its town',
    layout: `
Velowerk Aare AG
Mühlenplatz 5
3011 Bern
Tel. 031 555 01 02
                                          Radhaus Süd GmbH
                                          Marktplatz 3
                                          79098 Freiburg

                                          Bern, 9. März 2027
*Rechnung Nr. 5521*

Zwischentotal                  CHF        12'000.00
MWST 8.1%                      CHF        972.00
Total                          CHF        12'972.00

Zahlbar bis zum 8. April 2027 auf CH93 0076 2011 6238 5295 7`,
    expected: {
      supplier: 'Velowerk Aare AG',
      invoiceNumber: '5521',
      issueDate: '2027-03-09',
      dueDate: '2027-04-08',
      currency: 'CHF',
      net: 12_000,
      tax: 972,
      total: 12_972,
      iban: 'CH9300762011623852957',
    },
  },
  {
    name: 'a German credit note that cites its invoice',
    layout: `
Nordlicht Elektronik UG, Am Deich 2, 28199 Bremen

*Gutschrift*

Gutschrift Nr. GS-114 vom 20.09.2027
zur Rechnung Nr. 7702

Nettobetrag           USt. 19 %          Bruttobetrag
-100,00 EUR           -19,00 EUR         -119,00 EUR`,
    expected: {
      isCreditNote: true,
      supplier: 'Nordlicht Elektronik UG',
      invoiceNumber: 'GS-114',
      issueDate: '2027-09-20',
      net: -100,
      tax: -19,
      total: -119,
    },
  },
  {
    name: 'a French invoice with its number and date in the title',
    layout: `
*Atelier Rivoire*
                                          Cycles du Port SAS
                                          4 quai des Brumes
                                          76600 Le Havre

Facture n°F2027-088 du 1er février 2027

Désignation               Qté      Prix unitaire HT      Total HT
Selles en cuir            30       62,50                 1 875,00

                                   Total H.T.            1 875,00 €
                                   T.V.A. 20 %           375,00 €
                                   Total T.T.C.          2 250,00 €
                                   Acompte               250,00 €
                                   Net à payer           2 000,00 €

Date d’échéance : 03/03/2027
IBAN : FR14 2004 1010 0505 0001 3M02 606

Atelier Rivoire SARL au capital de 8 000 € - 12 rue Mercière - 69002 Lyon`,
    expected: {
      supplier: 'Atelier Rivoire SARL',
      invoiceNumber: 'F2027-088',
      issueDate: '2027-02-01',
      dueDate: '2027-03-03',
      net: 1875,
      tax: 375,
      total: 2250,
      iban: 'FR1420041010050500013M02606',
    },
  },
  {
    name: 'a Dutch invoice with a row of labels',
    layout: `
Kestrel Cycles B.V.                                Drukkerij De Linde
T.a.v. Sofia Marin                                 Singel 40
Havenkade 9                                        7411 HW Deventer
3511 AB Utrecht                                    KvK 08123456

*Factuur*

Factuurnummer      Klantnummer      Factuurdatum      Vervaldatum
2027.0456          1180             8 mrt. 2027       22 mrt. 2027

Omschrijving                  Aantal       Btw        Bedrag
Catalogi                      500          21%        € 750,-

                              Totaal excl. btw        € 750,-
                              21% btw over € 750,-    € 157,50
                              Totaal incl. btw        € 907,50

Graag overmaken op NL91 ABNA 0417 1643 00 t.n.v. Drukkerij De Linde`,
    expected: {
      supplier: 'Drukkerij De Linde',
      invoiceNumber: '2027.0456',
      issueDate: '2027-03-08',
      dueDate: '2027-03-22',
      net: 750,
      tax: 157.5,
      total: 907.5,
      iban: 'NL91ABNA0417164300',
    },
  },
  {
    name: 'a Dutch direct debit that prints the buyer’s IBAN',
    layout: `
Golfnet N.V.
Postbus 300
5600 AH Eindhoven

*Uw factuur*

Factuurnr. 880014527
Datum 14-06-2027

Subtotaal                       60,50
Waarvan btw                     10,50
Totaal te betalen in euro       60,50

Het bedrag wordt afgeschreven van NL91 ABNA 0417 1643 00.`,
    expected: {
      supplier: 'Golfnet N.V.',
      invoiceNumber: '880014527',
      issueDate: '2027-06-14',
      currency: 'EUR',
      net: null,
      tax: 10.5,
      total: 60.5,
      iban: null,
    },
  },
  {
    name: 'a Spanish invoice with its totals in a row',
    layout: `
*FACTURA*

Datos del cliente                     Datos del emisor
Bicis del Sur S.L.                    Cauchos Levante, S.A.
Calle Feria 21                        Avenida del Puerto 90
41003 Sevilla                         46023 Valencia

N.º de factura: A/000734
Fecha de emisión: 15 de enero de 2027
Vencimiento: 14/02/2027

Concepto                 Cantidad        Precio         Importe
Cubiertas                200             11,00          2.200,00

Base imponible        % IVA        Cuota IVA        Total factura
2.200,00              21,00        462,00           2.662,00 €

IBAN
ES91 2100 0418 4502 0005 1332`,
    expected: {
      supplier: 'Cauchos Levante, S.A.',
      invoiceNumber: 'A/000734',
      issueDate: '2027-01-15',
      dueDate: '2027-02-14',
      net: 2200,
      tax: 462,
      total: 2662,
      iban: 'ES9121000418450200051332',
    },
  },
  {
    name: 'an Italian invoice',
    layout: `
Telai Brenta S.r.l.                       Spett.le
Via Roma 18                               Cicli Aurora S.p.A.
35121 Padova                              Corso Italia 5
P.IVA 01234567890                         20122 Milano

Fattura n. 112/2027 del 06/07/2027

Descrizione                Quantità       Prezzo         Importo
Telai in acciaio           12             310,00         3.720,00

                           Totale imponibile             € 3.720,00
                           IVA 22%                       € 818,40
                           Totale documento              € 4.538,40

Scadenza: 5 agosto 2027
IBAN: IT60X0542811101000000123456`,
    expected: {
      supplier: 'Telai Brenta S.r.l.',
      invoiceNumber: '112/2027',
      issueDate: '2027-07-06',
      dueDate: '2027-08-05',
      net: 3720,
      tax: 818.4,
      total: 4538.4,
      iban: 'IT60X0542811101000000123456',
    },
  },
];
