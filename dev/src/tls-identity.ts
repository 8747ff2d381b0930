import 'reflect-metadata';

import { KeyObject } from 'node:crypto';

import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

/** PEM values, named like the options of `tls.createServer`. */
export interface TlsIdentity {
  key: string;
  cert: string;
}

/** Creates a key and a self-signed certificate for `hosts`, valid for a year. */
export async function createTlsIdentity(hosts: readonly string[]): Promise<TlsIdentity> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=Paraph development',
    keys,
    signingAlgorithm: ALGORITHM,
    extensions: [new SubjectAlternativeNameExtension(hosts.map((host) => ({ type: 'dns' as const, value: host })))],
  });
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { key: key.toString(), cert: certificate.toString('pem') };
}
