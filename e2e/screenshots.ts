// `npm run screenshots`: writes every screen state to screenshots/, light, dark and with large text.
import { SCREEN_STATES } from './screen-states';
import { emulateLargeText } from './support/accessibility';
import { test } from './support/fixtures';

/** Lets the map and the sheets redraw. */
const REDRAW_DELAY_MS = 600;

for (const [name, showState] of Object.entries(SCREEN_STATES)) {
  test(name, async ({ page, context, server, seeder }) => {
    async function saveScreenshot(variant) {
      await page.waitForTimeout(REDRAW_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}-${variant}.png` });
    }

    await showState({ page, context, server, seeder });
    await saveScreenshot('light');
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot('dark');
    await emulateLargeText(page);
    await saveScreenshot('large-text');
  });
}
