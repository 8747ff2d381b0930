import type { CountryCode, SignatureMark } from '@paraph/api-schema';

export type AuthenticationMethod = 'session' | 'link_and_code';

export interface SignatureEvidence {
  signerName: string;
  signerEmail: string;
  signerCountry: CountryCode;
  signedAt: string;
  mark: SignatureMark;
  consentText: string;
  authenticationMethod: AuthenticationMethod;
  ipAddress: string;
  userAgent: string;
  certificateRef: string;
  cmsSignature: Uint8Array;
}

/** Everything that a sealed copy states. Every party receives it, so it holds no comment and no finding. */
export interface SealEvidence {
  sealedCopyId: string;
  workspaceName: string;
  documentTitle: string;
  versionNumber: number;
  fileName: string;
  fileSha256: string;
  sealedAt: string;
  signatures: SignatureEvidence[];
}
