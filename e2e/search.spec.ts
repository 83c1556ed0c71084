import { MS_PER_HOUR } from '../domain/time';
import {
  findCheapest,
  getButton,
  getListItems,
  getTopTen,
  openTab,
  recordApiRequests,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getSearchInput = (page) => page.getByRole('textbox', { name: 'Search for a town' });

test('a town answers to its former name, and shows its province', async ({ page }) => {
  await page.goto('/search');
  await getSearchInput(page).fill('PORT ELIZABETH');
  await expect(getListItems(page, 'Towns')).toHaveText([/Gqeberha.*Eastern Cape/]);
});

test('a name with punctuation and markup is found, and stays text', async ({ page, seeder }) => {
  const { name } = seeder.addStation({ name: "Tom's Place & Café (N1) #2 <b>" });
  await page.goto('/search');
  await getSearchInput(page).fill(name);
  await getListItems(page, 'Stations').getByRole('button').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
});

test('a query is sent 500 ms after the last key, and only from three characters', async ({
  page,
}) => {
  await page.clock.install({ time: 0 });
  await page.goto('/search');
  await expect(getSearchInput(page)).toBeFocused();
  await page.clock.pauseAt(MS_PER_HOUR / 2);
  const requests = recordApiRequests(page);

  for (const [text, pauseMs] of [
    ['du', 600],
    ['dur', 400],
    ['durb', 600],
  ]) {
    await getSearchInput(page).fill(text);
    await page.clock.runFor(pauseMs);
  }
  await page.clock.resume();

  await expect(getListItems(page, 'Towns')).toHaveText([/Durban/]);
  expect(requests).toEqual(['GET /stations/search?q=durb', 'GET /towns?q=durb']);
});

test('offline, cached stations are found whatever the case and accents', async ({
  page,
  context,
  seeder,
}) => {
  seeder.addPricedStation({ name: 'Hoëveld Motors', priceCents: 2145 });
  await findCheapest(page);
  await expect(getTopTen(page)).toHaveCount(1);
  await context.setOffline(true);
  await openTab(page, 'List');
  await getButton(page, 'Search').click();
  await getSearchInput(page).fill('HOEVELD');
  await expect(getListItems(page, 'Stations')).toHaveText([/Hoëveld Motors/]);
});
