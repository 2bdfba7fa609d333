import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TARGET_SIZE } from '../src/theme/metrics';
import { SCENARIOS } from './screens/screenStates';
import { expect, test } from './support/fixtures';

const CONTROL_SELECTOR =
  'button, input, [role=radio], [role=switch], [role=tab]';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('[aria-label="Phone screen"]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

// Contrast cannot be judged in the middle of a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName}: each state is accessible in both themes`, async ({
    page,
    preview,
  }) => {
    test.slow();
    await runScenario(preview, async stateName => {
      for (const theme of ['Dark', 'Light'] as const) {
        await preview.setSystemTheme(theme);
        expect
          .soft(await listSeriousViolations(page), `${stateName}, ${theme}`)
          .toEqual([]);
      }

      const smallControls = await preview.screen
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll(
          (controls: HTMLElement[], minSize) =>
            controls
              .filter(c => Math.min(c.offsetWidth, c.offsetHeight) < minSize)
              .map(control => control.outerHTML),
          MIN_TARGET_SIZE,
        );
      expect.soft(smallControls, stateName).toEqual([]);
    });
  });
}
