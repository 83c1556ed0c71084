// `npm run screenshots`: writes every screen state, light and dark, to screenshots/.
import { SCREEN_STATES } from './screen-states';
import { test } from './support/fixtures';

for (const colorScheme of ['light', 'dark']) {
  for (const [name, showState] of Object.entries(SCREEN_STATES)) {
    test(`${name}, ${colorScheme}`, async ({ page, context, server, seeder }) => {
      await page.emulateMedia({ colorScheme });
      await showState({ page, context, server, seeder });
      await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    });
  }
}
