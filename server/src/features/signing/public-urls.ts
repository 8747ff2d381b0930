import { buildHttpRequest, signingPageEndpoints } from '@paraph/api-schema';
import type { z } from 'zod';

import type { Configuration } from '#configuration';

type PageEndpoints = typeof signingPageEndpoints;

export function buildPublicUrl<TName extends keyof PageEndpoints>(
  { PUBLIC_URL }: Configuration,
  endpointName: TName,
  input: z.input<PageEndpoints[TName]['input']>,
): string {
  return buildHttpRequest({ baseUrl: PUBLIC_URL }, signingPageEndpoints[endpointName], input).url;
}
