import { z } from 'zod';

import { createTextSchema } from './fields';

const MAX_WEB_ADDRESS_LENGTH = 2000;

/** A missing scheme means HTTPS, and so does `webcal`, which calendar programs use for shared links. */
function normalizeScheme(address: string): string {
  const schemelessAddress = address.replace(/^webcals?:\/\//i, '');
  return /^[a-z]+:\/\//i.test(schemelessAddress) ? schemelessAddress : `https://${schemelessAddress}`;
}

/** The address of an HTTP server, as a person types or pastes it. */
export const webAddressSchema = createTextSchema(MAX_WEB_ADDRESS_LENGTH)
  .overwrite(normalizeScheme)
  .check(z.url({ protocol: /^https?$/, error: 'Enter an address like https://server.company.com.' }));
