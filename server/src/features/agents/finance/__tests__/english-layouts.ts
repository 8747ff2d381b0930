import type { Invoice } from '../invoice';

export interface InvoiceLayout {
  name: string;
  layout: string;
  expected: Partial<Invoice>;
}

export const ENGLISH_LAYOUTS: InvoiceLayout[] = [
  {
    name: 'a subscription receipt with the parties side by side',
    layout: `
*Receipt*

Invoice number   9F31C0AB-0017
Receipt number   2210-4471
Date paid        March 4, 2027

Plotwise                       Bill to
548 Mission Street             Kestrel Cycles B.V.
Oakland, California 94612      Havenkade 9
United States                  3511 AB Utrecht
support@plotwise.example       sofia@kestrel.example

$58.08 paid on March 4, 2027

Description                    Qty      Unit price      Amount
Team plan                      4        $12.00          $48.00
Mar 4 – Apr 4, 2027
                               Subtotal                 $48.00
                               Total excluding tax      $48.00
                               VAT (21% on $48.00)      $10.08
                               Total                    $58.08
                               Amount paid              $58.08`,
    expected: {
      supplier: 'Plotwise',
      invoiceNumber: '9F31C0AB-0017',
      issueDate: '2027-03-04',
      dueDate: null,
      currency: 'USD',
      net: 48,
      tax: 10.08,
      total: 58.08,
    },
  },
  {
    name: 'an American invoice with a header table, shipping and a deposit',
    layout: `
Ridgeline Tooling, LLC                                  *INVOICE*
2200 Alder Avenue
Boise, ID 83702

BILL TO
Dana Whitfield
Harbor Bikes Inc.
19 Pier Road
Tacoma, WA 98402

INVOICE #      DATE            P.O. NUMBER       TERMS
10482          02/03/2027      7731              Net 30

ITEM                       QTY       RATE          TOTAL
Frame jig                  2         1,150.00      2,300.00

                                     SUBTOTAL      2,300.00
                                     SHIPPING      85.00
                                     TAX (6%)      138.00
                                     TOTAL         2,523.00
                                     DEPOSIT       500.00
                                     BALANCE DUE   $2,023.00`,
    expected: {
      supplier: 'Ridgeline Tooling, LLC',
      invoiceNumber: '10482',
      issueDate: '2027-02-03',
      dueDate: '2027-03-05',
      currency: 'USD',
      net: null,
      tax: 138,
      total: 2523,
    },
  },
  {
    name: 'a British invoice with stacked labels and the buyer first',
    layout: `
*TAX INVOICE*                     Invoice Date         Thorn & Pike Limited
                                  5 Apr 2027           7 Canal Wharf
Harbour Bikes Ltd                                      Leeds
3 Quay Street                     Invoice Number       LS11 5PS
Bristol BS1 4DB                   INV-0291

                                  VAT Number
                                  314159265

Description           Quantity    Unit Price    VAT      Amount GBP
Brand workshop        1.00        900.00        20%      900.00

                                  Subtotal               900.00
                                  TOTAL VAT 20%          180.00
                                  TOTAL GBP              1,080.00

Due Date: 05/05/2027
IBAN: GB29 NWBK 6016 1331 9268 19 BIC: NWBKGB2LXXX
Questions? accounts@thornpike.example`,
    expected: {
      supplier: 'Thorn & Pike Limited',
      invoiceNumber: 'INV-0291',
      issueDate: '2027-04-05',
      dueDate: '2027-05-05',
      currency: 'GBP',
      net: 900,
      tax: 180,
      total: 1080,
      iban: 'GB29NWBK60161331926819',
    },
  },
  {
    name: 'a freelancer’s invoice with From and To',
    layout: `
*Invoice #27*

To:       Harbour Bikes Ltd
          3 Quay Street, Bristol BS1 4DB

From:     Noor Haddad
          14 Elm Row, Bath BA1 2QP

Issued on Monday, 1st March 2027

Product photography, two days                £1,400
Total                                        £1,400

Payment is due within 14 days.`,
    expected: {
      supplier: 'Noor Haddad',
      invoiceNumber: '27',
      issueDate: '2027-03-01',
      dueDate: '2027-03-15',
      currency: 'GBP',
      tax: null,
      total: 1400,
    },
  },
  {
    name: 'a paid invoice whose supplier is only in the footer',
    layout: `
*INVOICE*                              Invoice # — 448210
                                       Invoice Date — Jun 09, 2027
BILLED TO                              Invoice Amount — €35.00 (EUR)
Sofia Marin                            Customer ID — 88213
Kestrel Cycles B.V.                    Next Billing Date — Jul 09, 2027

DESCRIPTION                            AMOUNT (EUR)
Uptime checks, monthly                 €35.00

                     Total             €35.00
                     Payments          -€35.00
                     Amount Due (EUR)  €0.00

© 2027 Pingwell Software Oy. All rights reserved.`,
    expected: {
      supplier: 'Pingwell Software Oy',
      invoiceNumber: '448210',
      issueDate: '2027-06-09',
      currency: 'EUR',
      total: 35,
    },
  },
  {
    name: 'an e-mailed receipt with values under their labels',
    layout: `
6/21/27, 9:14 AM                  Your receipt

                    *Receipt from Inkwell Notes*

                    Receipt #1733-9054

AMOUNT PAID         DATE PAID             PAYMENT METHOD
US$96.00            Jun 2, 2027           Visa - 4242

SUMMARY
Yearly plan                               US$96.00
Amount charged                            US$96.00`,
    expected: {
      supplier: 'Inkwell Notes',
      invoiceNumber: '1733-9054',
      issueDate: '2027-06-02',
      currency: 'USD',
      total: 96,
    },
  },
  {
    name: 'a Canadian invoice with two taxes and the symbol in its own column',
    layout: `
*Maple Freight Corp.*
88 Dock Road, Vancouver BC V6A 1B2

Invoice No.: MF-2027/311                 Date: 2027-08-17
Customer No.: 5520                       Pay by: 2027-09-16

Pallet delivery                   $      640.00

Sub-total                         $      640.00
GST 5%                            $      32.00
PST 7%                            $      44.80
Amount due                        $      716.80

All amounts are in CAD.`,
    expected: {
      supplier: 'Maple Freight Corp.',
      invoiceNumber: 'MF-2027/311',
      issueDate: '2027-08-17',
      dueDate: '2027-09-16',
      currency: 'CAD',
      net: 640,
      tax: 76.8,
      total: 716.8,
    },
  },
  {
    name: 'an Indian invoice with lakh grouping',
    layout: `
                         *Tax Invoice*

Sold By: Deccan Forgings Pvt. Ltd., Plot 14, Pune 411019

Order ID: OD5512098            Invoice No : # DF_PUN/27/00871
Order Date: 01-10-2027         Invoice Date: 04-10-2027

Product              Qty       Price            Tax            Total
Crank arms           500       1,25,000.00      22,500.00      1,47,500.00

                               Taxable value                   1,25,000.00
                               CGST @ 9%                       11,250.00
                               SGST @ 9%                       11,250.00
                               Grand Total                     Rs. 1,47,500.00`,
    expected: {
      supplier: 'Deccan Forgings Pvt. Ltd.',
      invoiceNumber: 'DF_PUN/27/00871',
      issueDate: '2027-10-04',
      currency: 'INR',
      net: 125_000,
      tax: 22_500,
      total: 147_500,
    },
  },
  {
    name: 'an invoice whose “Total” is the net amount',
    layout: `
Fjordlakk AS | Verftsgata 4 | 7042 Trondheim

*Invoice 60418*

Date .......... 12-Nov-27
Currency ...... NOK

Powder coating                 18 400,00
Total                          18 400,00
VAT 25 %                       4 600,00
To pay                         kr 23 000,00`,
    expected: {
      supplier: 'Fjordlakk AS',
      invoiceNumber: '60418',
      issueDate: '2027-11-12',
      currency: 'NOK',
      net: 18_400,
      tax: 4600,
      total: 23_000,
    },
  },
  {
    name: 'a till receipt without a title',
    layout: `
     CORNER HARDWARE
     41 Mill Lane
     York YO1 7HH

Cable ties             4.50
Torque wrench          37.50
TOTAL                  £42.00
CASH                   £50.00
CHANGE                 £8.00
VAT included           £7.00

07/01/27 14:32`,
    expected: {
      supplier: 'CORNER HARDWARE',
      invoiceNumber: null,
      issueDate: '2027-01-07',
      currency: 'GBP',
      tax: 7,
      total: 42,
    },
  },
];
