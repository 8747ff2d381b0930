import { rgb } from '@libpdf/core';
import { getCountryName, SIGNATURE_CLAIM } from '@paraph/api-schema';

import type { PdfTypesetter, TextStyle } from '#infrastructure/file-processing/pdf-typesetter';

import type { AuthenticationMethod, SealEvidence, SignatureEvidence } from '../evidence';
import { formatUtcTime } from '../time-format';
import { type Block, createCard, createColumns, createStack, createTextBlock } from './layout-blocks';
import { createSignatureBlock, type SignatureFonts } from './signature-block';

const FOREGROUND_COLOR = rgb(0.07, 0.09, 0.11);
const MUTED_COLOR = rgb(0.37, 0.37, 0.4);
const CARD_COLOR = rgb(0.95, 0.95, 0.97);
const BORDER_COLOR = rgb(0.82, 0.82, 0.84);
const CARD_PADDING = 12;
const COLUMNS = { secondWidth: 175, gap: 16 };

export const TEXT_STYLES = {
  title: { size: 22, isBold: true, color: FOREGROUND_COLOR },
  heading: { size: 12, isBold: true, color: FOREGROUND_COLOR },
  body: { size: 9, color: FOREGROUND_COLOR },
  secondary: { size: 9, color: MUTED_COLOR },
  caption: { size: 7.5, color: MUTED_COLOR },
} satisfies Record<string, TextStyle>;

const AUTHENTICATION_TEXTS: Record<AuthenticationMethod, string> = {
  session: 'Signed in to the Paraph app',
  link_and_code: 'Used an e-mailed link and a one-time code',
};

export interface CertificateContent extends SealEvidence {
  verificationUrl: string;
  embeddedFileName: string;
  hasOriginalPages: boolean;
}

/** Returns the blocks between which a page may break. */
export function createCertificateSections(fonts: SignatureFonts, content: CertificateContent): Block[] {
  const { typesetter } = fonts;
  const title = createTextBlock(typesetter, 'Signature certificate', TEXT_STYLES.title);
  return [
    createStack([title, createTextBlock(typesetter, SIGNATURE_CLAIM, TEXT_STYLES.secondary)], 0),
    createDocumentSection(typesetter, content),
    ...content.signatures.map((signature) => createSignerSection(fonts, signature)),
    createVerificationSection(typesetter, content),
  ];
}

function createDocumentSection(typesetter: PdfTypesetter, content: CertificateContent): Block {
  const file = createField(typesetter, 'File', content.fileName);
  const version = createField(typesetter, 'Signed version', `Version ${content.versionNumber}`);
  const sender = createField(typesetter, 'Sent and sealed by', content.workspaceName);
  const sealTime = createField(typesetter, 'Sealed on', formatUtcTime(content.sealedAt));
  const rows = [
    createTextBlock(typesetter, content.documentTitle, TEXT_STYLES.heading),
    createColumns(file, version, COLUMNS),
    createColumns(sender, sealTime, COLUMNS),
    createField(typesetter, 'SHA-256 of the signed file', content.fileSha256),
  ];
  return createCard(createStack(rows, 8), { padding: CARD_PADDING, color: CARD_COLOR });
}

function createSignerSection(fonts: SignatureFonts, signature: SignatureEvidence): Block {
  const createText = (text: string, style: TextStyle) => createTextBlock(fonts.typesetter, text, style);
  const identityLines = [
    createText(signature.signerName, TEXT_STYLES.heading),
    createText(signature.signerEmail, TEXT_STYLES.secondary),
    createText(getCountryName(signature.signerCountry), TEXT_STYLES.secondary),
    createText(`Signed on ${formatUtcTime(signature.signedAt)}`, TEXT_STYLES.body),
  ];
  const evidenceLines = [
    `Consent: “${signature.consentText}”`,
    `${AUTHENTICATION_TEXTS[signature.authenticationMethod]}, from IP address ${signature.ipAddress}`,
    `Device: ${signature.userAgent || 'not reported'}`,
    `Certificate: ${signature.certificateRef}`,
  ].map((line) => createText(line, TEXT_STYLES.caption));

  const header = createColumns(createStack(identityLines, 2), createSignatureBlock(fonts, signature.mark), COLUMNS);
  return createCard(createStack([header, createStack(evidenceLines, 1)], 4), {
    padding: CARD_PADDING,
    borderColor: BORDER_COLOR,
  });
}

function createVerificationSection(typesetter: PdfTypesetter, content: CertificateContent): Block {
  const scope = content.hasOriginalPages
    ? 'The pages before this certificate show the signed file, which is also attached to this PDF, unchanged,'
    : 'The signed file is attached to this PDF, unchanged,';
  const fields = [
    createField(
      typesetter,
      'What was signed',
      `${scope} as ${content.embeddedFileName}. Each signer’s digital signature over that file is attached as a .p7s file.`,
    ),
    createField(
      typesetter,
      'How to verify',
      `Any change to this PDF breaks its seal. Upload it at ${content.verificationUrl} or open it in a PDF reader that checks signatures. The reader shows an unknown issuer until you import the sender’s authority certificate, which that page provides.`,
    ),
  ];
  return createStack(fields, 8);
}

function createField(typesetter: PdfTypesetter, label: string, value: string): Block {
  return createStack(
    [createTextBlock(typesetter, label, TEXT_STYLES.caption), createTextBlock(typesetter, value, TEXT_STYLES.body)],
    1,
  );
}
