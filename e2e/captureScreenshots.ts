import path from 'node:path';
import { SCENARIOS } from './screens/screenStates';
import { test } from './support/fixtures';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** These are committed. Every other state is written to build/screenshots. */
const DOCUMENTED_STATES = [
  'lifted',
  'lifted-empty',
  'link-detail',
  'captures',
  'captures-permission',
  'capture-detail',
  'settings',
  'tracker-families',
];

const FRAMELESS_STYLE =
  ':has(.phone) { background: none !important } .phone { box-shadow: none !important }';

/** Longer than the app's animations, which Playwright cannot finish early. */
const ANIMATION_DELAY_MS = 400;

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(scenarioName, ({ page, preview }) =>
    runScenario(preview, async stateName => {
      const directory = DOCUMENTED_STATES.includes(stateName)
        ? 'docs'
        : 'build';
      for (const theme of ['Light', 'Dark'] as const) {
        await preview.setSystemTheme(theme);
        await page.waitForTimeout(ANIMATION_DELAY_MS);
        const fileName = `${stateName}-${theme.toLowerCase()}.png`;
        await preview.screen.screenshot({
          omitBackground: true,
          style: FRAMELESS_STYLE,
          path: path.join(
            PROJECT_DIRECTORY,
            directory,
            'screenshots',
            fileName,
          ),
        });
      }
    }),
  );
}
