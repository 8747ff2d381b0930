import { senderEndpoints } from './sender-endpoints';
import { signerEndpoints } from './signer-endpoints';

export * from './consent';
export * from './page-endpoints';
export type { Recipient, SignerInput } from './sender-endpoints';
export * from './signature';
export * from './signature-mark';
export type { SignerCredentials } from './signer-endpoints';

export const signingEndpoints = { ...senderEndpoints, ...signerEndpoints };
