// @peculiar/x509 needs the Reflect metadata API while it loads.
import 'reflect-metadata';

import { randomBytes, type webcrypto } from 'node:crypto';

import * as x509 from '@peculiar/x509';

import { DAY_MS, HOUR_MS } from '#infrastructure/clock';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY_LIFETIME_MS = 50 * 365 * DAY_MS;
const CLOCK_SKEW_MS = HOUR_MS;
const SERIAL_NUMBER_BYTES = 16;
/** The upper bound of RFC 5280 for a common name and an organization name. */
const MAX_NAME_LENGTH = 64;
const DOCUMENT_SIGNING_OID = '1.3.6.1.5.5.7.3.36';

/** A DER certificate and its PKCS #8 private key. */
export interface Credential {
  certificate: Uint8Array;
  privateKey: Uint8Array;
}

interface CertificateSubject {
  commonName: string;
  country: string;
  organization?: string;
  email?: string;
}

export async function createAuthorityCredential(subject: CertificateSubject, issuedAt: Date): Promise<Credential> {
  const keys = await generateKeyPair();
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    serialNumber: generateSerialNumber(),
    name: buildDistinguishedName(subject),
    notBefore: new Date(issuedAt.getTime() - CLOCK_SKEW_MS),
    notAfter: new Date(issuedAt.getTime() + AUTHORITY_LIFETIME_MS),
    keys,
    signingAlgorithm: KEY_ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      createPurposeExtension(),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return exportCredential(certificate, keys.privateKey);
}

/** Issues a certificate for one signature or seal. The caller discards the private key after signing. */
export async function issueCredential(
  authority: Credential,
  subject: CertificateSubject,
  issuedAt: Date,
): Promise<Credential> {
  const issuer = parseCertificate(authority.certificate);
  const keys = await generateKeyPair();
  const certificate = await x509.X509CertificateGenerator.create({
    serialNumber: generateSerialNumber(),
    subject: buildDistinguishedName(subject),
    issuer: issuer.subjectName,
    notBefore: new Date(issuedAt.getTime() - CLOCK_SKEW_MS),
    // Without a timestamp, a PDF reader checks the validity period against the day on which the file is opened.
    notAfter: issuer.notAfter,
    publicKey: keys.publicKey,
    signingKey: await importPrivateKey(authority),
    signingAlgorithm: KEY_ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature | x509.KeyUsageFlags.nonRepudiation, true),
      createPurposeExtension(),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
      ...(subject.email ? [new x509.SubjectAlternativeNameExtension([{ type: 'email', value: subject.email }])] : []),
    ],
  });
  return exportCredential(certificate, keys.privateKey);
}

export function importPrivateKey({ privateKey }: Credential): Promise<webcrypto.CryptoKey> {
  return crypto.subtle.importKey('pkcs8', new Uint8Array(privateKey), KEY_ALGORITHM, false, ['sign']);
}

/** Returns upper-case hex digits, as PDF readers and OpenSSL show them. */
export function getSerialNumber(certificate: Uint8Array): string {
  return parseCertificate(certificate).serialNumber.toUpperCase();
}

export function isIssuedBy(certificate: Uint8Array, authorityCertificate: Uint8Array): Promise<boolean> {
  const { publicKey } = parseCertificate(authorityCertificate);
  return parseCertificate(certificate).verify({ publicKey, signatureOnly: true });
}

export function encodeCertificatePem(certificate: Uint8Array): string {
  return `${parseCertificate(certificate).toString('pem')}\n`;
}

function parseCertificate(certificate: Uint8Array): x509.X509Certificate {
  return new x509.X509Certificate(new Uint8Array(certificate));
}

function generateKeyPair(): Promise<webcrypto.CryptoKeyPair> {
  return crypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
}

/** The first digit keeps the DER integer positive and its length constant. */
function generateSerialNumber(): string {
  return `4${randomBytes(SERIAL_NUMBER_BYTES).toString('hex').slice(1)}`;
}

/** Excludes TLS and code signing, so that someone who imports the authority trusts it for signatures only. */
function createPurposeExtension(): x509.Extension {
  return new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.emailProtection, DOCUMENT_SIGNING_OID]);
}

function buildDistinguishedName({ commonName, country, organization }: CertificateSubject): x509.Name {
  const encodeName = (name: string) => [{ utf8String: [...name].slice(0, MAX_NAME_LENGTH).join('') }];
  const attributes: x509.JsonNameParams = [{ C: [{ printableString: country }] }];
  if (organization) attributes.push({ O: encodeName(organization) });
  attributes.push({ CN: encodeName(commonName) });
  return new x509.Name(attributes);
}

async function exportCredential(
  certificate: x509.X509Certificate,
  privateKey: webcrypto.CryptoKey,
): Promise<Credential> {
  return {
    certificate: new Uint8Array(certificate.rawData),
    privateKey: new Uint8Array(await crypto.subtle.exportKey('pkcs8', privateKey)),
  };
}
