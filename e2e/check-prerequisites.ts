// Runs before `npm test`, so that a missing prerequisite is reported at once and not by a later test level.
import { assertPostgresAvailable } from '@paraph/dev/postgres';
import { exitWithError } from '@paraph/dev/setup-error';

import { findChromium } from './support/chromium';

try {
  await assertPostgresAvailable();
  findChromium();
} catch (error) {
  exitWithError(error);
}
