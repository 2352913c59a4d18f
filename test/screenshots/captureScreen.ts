import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Saves build/screenshots/<project>/<name>.png. */
export async function saveScreenshot(page: Page, name: string) {
  const path = `build/screenshots/${test.info().project.name}/${name}.png`;
  await page.screenshot({ path, animations: 'disabled' });
}

/** Saves a screenshot and checks the screen with axe, which needs a running clock. */
export async function captureScreen(page: Page, name: string) {
  await saveScreenshot(page, name);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`,
      ),
    );
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
}
