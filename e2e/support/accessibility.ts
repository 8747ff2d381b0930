import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const EMPTY_SCRIPT = ';';

/** Returns one line for each element with a serious or critical axe violation of `ruleIds`, or else of any rule. */
export async function listSeriousViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // AxeBuilder evaluates its source twice in each analysis, which takes longer than the analysis itself.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  // Legacy mode analyzes in the page itself. The default opens a second page, which a phone's context does not allow.
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? EMPTY_SCRIPT : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`));
}
