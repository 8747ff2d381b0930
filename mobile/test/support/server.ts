import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ServerHandle } from '@paraph/dev/api-actors';

const { baseUrl, codeDirectory } = JSON.parse(String(process.env.SCREEN_TEST_SERVER));

/** The real server. All test files share it, so each test creates its own workspace. */
export const server: ServerHandle = {
  baseUrl,
  getSignInCode: (email) => readFileSync(path.join(codeDirectory, email), 'utf8'),
};
