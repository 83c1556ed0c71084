import { SCREEN_STATES } from './screen-states';
import {
  emulateLargeText,
  findAxeViolations,
  findOverflowingText,
  findSmallTargets,
} from './support/accessibility';
import { expect, test } from './support/fixtures';

for (const [name, showState] of Object.entries(SCREEN_STATES)) {
  test(`${name} is accessible`, async ({ page, context, server, seeder }) => {
    await showState({ page, context, server, seeder });

    expect.soft(await findSmallTargets(page), 'targets under 44 px').toEqual([]);
    expect.soft(await findAxeViolations(page), 'axe in light mode').toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    expect.soft(await findAxeViolations(page), 'axe in dark mode').toEqual([]);
    await emulateLargeText(page);
    await expect.poll(() => findOverflowingText(page), '200% text at 320 px').toEqual([]);
  });
}
