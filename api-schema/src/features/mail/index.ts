import { mailItemEndpoints } from './mail-items';
import { mailboxEndpoints } from './mailbox';

export * from './mail-body';
export * from './mail-items';
export * from './mailbox';

export const mailEndpoints = { ...mailboxEndpoints, ...mailItemEndpoints };
