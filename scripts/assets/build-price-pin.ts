// Generates the price pin as a signed distance field, which the map style fills and outlines.
// Program: rsvg-convert.
import { PRICE_PIN } from '../../src/components/map/style/bundled-data';
import { renderPng } from './svg';

/** MapLibre's encoding: alpha is 0.75 on the edge, and falls by 1/8 for each pixel outside it. */
const EDGE_ALPHA = 0.75;
const ALPHA_PER_PIXEL = 1 / 8;

const { width, height, cornerRadius, tailHeight, margin } = PRICE_PIN;
const imageWidth = width + 2 * margin;
const imageHeight = height + tailHeight + 2 * margin;

/** `x` and `y` are relative to the centre of the box. The result is negative inside the pin. */
function computeSignedDistance(x: number, y: number): number {
  const cornerX = Math.abs(x) - width / 2 + cornerRadius;
  const cornerY = Math.abs(y) - height / 2 + cornerRadius;
  const boxDistance = Math.hypot(Math.max(cornerX, 0), Math.max(cornerY, 0)) - cornerRadius;
  // The tail is a right-angled wedge that ends at the centre line of the box.
  const tailDistance = Math.max((Math.abs(x) + y - height / 2 - tailHeight) / Math.SQRT2, -y);
  return Math.min(boxDistance, tailDistance);
}

const pixels: string[] = [];
for (let row = 0; row < imageHeight; row++) {
  for (let column = 0; column < imageWidth; column++) {
    const distance = computeSignedDistance(
      column + 0.5 - imageWidth / 2,
      row + 0.5 - margin - height / 2,
    );
    const alpha = EDGE_ALPHA - distance * ALPHA_PER_PIXEL;
    pixels.push(`<rect x="${column}" y="${row}" width="1" height="1" fill-opacity="${alpha}"/>`);
  }
}

renderPng('assets/map/price-pin.png', imageWidth, {
  viewBox: `0 0 ${imageWidth} ${imageHeight}`,
  content: pixels.join(''),
});
