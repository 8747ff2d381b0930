import { createHash } from 'node:crypto';

import { ObjectIdentifier, OctetString, Sequence } from 'asn1js';
import * as pkijs from 'pkijs';

import { type Credential, importPrivateKey } from './certificates';

const ATTRIBUTE_OIDS = {
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingTime: '1.2.840.113549.1.9.5',
  signingCertificateV2: '1.2.840.113549.1.9.16.2.47',
};

/** RFC 5652 encodes earlier times as UTCTime. */
const FIRST_GENERALIZED_TIME_YEAR = 2050;

interface DetachedSignatureInput {
  signer: Credential;
  authorityCertificate: Uint8Array;
  /** Hex digits. CMS signs the digest, so the file itself is not read. */
  fileSha256: string;
  signedAt: Date;
}

/** Returns a DER-encoded CMS SignedData without content, as stored in a `.p7s` file. */
export async function createDetachedSignature(input: DetachedSignatureInput): Promise<Buffer> {
  const certificate = parseCertificate(input.signer.certificate);
  const signerInfo = new pkijs.SignerInfo({
    version: 1,
    sid: new pkijs.IssuerAndSerialNumber({ issuer: certificate.issuer, serialNumber: certificate.serialNumber }),
    signedAttrs: new pkijs.SignedAndUnsignedAttributes({ type: 0, attributes: buildSignedAttributes(input) }),
  });
  const signedData = new pkijs.SignedData({
    version: 1,
    encapContentInfo: new pkijs.EncapsulatedContentInfo({ eContentType: pkijs.ContentInfo.DATA }),
    certificates: [certificate, parseCertificate(input.authorityCertificate)],
    signerInfos: [signerInfo],
  });
  await signedData.sign(await importPrivateKey(input.signer), 0, 'SHA-256');

  const contentInfo = new pkijs.ContentInfo({
    contentType: pkijs.ContentInfo.SIGNED_DATA,
    content: signedData.toSchema(),
  });
  return Buffer.from(contentInfo.toSchema().toBER());
}

/** The order is that of a DER SET (shortest encoding first), which validators restore before they verify. */
function buildSignedAttributes({ signer, fileSha256, signedAt }: DetachedSignatureInput): pkijs.Attribute[] {
  const { UTCTime, GeneralizedTime } = pkijs.TimeType;
  const timeType = signedAt.getUTCFullYear() < FIRST_GENERALIZED_TIME_YEAR ? UTCTime : GeneralizedTime;
  const certificateHash = new OctetString({ valueHex: createHash('sha256').update(signer.certificate).digest() });
  const certificateIds = new Sequence({ value: [new Sequence({ value: [certificateHash] })] });
  return [
    { type: ATTRIBUTE_OIDS.contentType, values: [new ObjectIdentifier({ value: pkijs.ContentInfo.DATA })] },
    { type: ATTRIBUTE_OIDS.signingTime, values: [new pkijs.Time({ type: timeType, value: signedAt }).toSchema()] },
    { type: ATTRIBUTE_OIDS.messageDigest, values: [new OctetString({ valueHex: Buffer.from(fileSha256, 'hex') })] },
    { type: ATTRIBUTE_OIDS.signingCertificateV2, values: [new Sequence({ value: [certificateIds] })] },
  ].map((attribute) => new pkijs.Attribute(attribute));
}

function parseCertificate(certificate: Uint8Array): pkijs.Certificate {
  return pkijs.Certificate.fromBER(new Uint8Array(certificate));
}
