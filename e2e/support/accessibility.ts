import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const CONTROL_SELECTOR =
  'a, button, input, [role=button], [role=radio], [role=switch], [role=link]';

export async function findAxeViolations(page: Page) {
  // The app has no frames, so axe need not open a second page to combine their results.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export function findSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}

/** Finds text that extends past the side of any box around it, up to a horizontal scroller. */
export function findOverflowingText(page: Page) {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function overflowsAncestor(element) {
        const range = document.createRange();
        range.selectNodeContents(element);
        const text = range.getBoundingClientRect();
        for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
          if (getComputedStyle(ancestor).overflowX === 'auto') return false;
          const box = ancestor.getBoundingClientRect();
          if (box.width > 0 && (text.left < box.left - 1 || text.right > box.right + 1))
            return true;
        }
        return false;
      }
      return elements
        .filter((element) => element.textContent.length > 1 && overflowsAncestor(element))
        .map((element) => element.textContent);
    });
}

export async function emulateLargeText(page: Page) {
  await page.setViewportSize({ width: 320, height: 640 });
  // `pre-line` keeps a space at the end of a line from counting as overflow.
  await page.addStyleTag({
    content: 'html { font-size: 200% } [dir=auto] { white-space: pre-line }',
  });
}
