// The map is a WebGL canvas, so tests read what it draws from screenshots.
import { expect, type Page } from '@playwright/test';

/** The part of the Map tab that no control, notice or card covers, in the default viewport. */
const MAP_REGION = { x: 0, y: 250, width: 300, height: 300 };

async function countPixels(page: Page, hexColor: string, tolerance: number) {
  const png = new Uint8Array(await page.screenshot({ clip: MAP_REGION }));
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  return page.evaluate(
    async ({ png, channels, tolerance }) => {
      const image = await createImageBitmap(new Blob([png]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        const differences = channels.map((value, index) => Math.abs(data[offset + index] - value));
        if (Math.max(...differences) <= tolerance) pixelCount++;
      }
      return pixelCount;
    },
    { png, channels, tolerance },
  );
}

/** Polls the number of pixels whose channels are all within `tolerance` of `hexColor`. */
export function expectPixelCount(page: Page, hexColor: string, tolerance = 0) {
  return expect.poll(() => countPixels(page, hexColor, tolerance));
}
