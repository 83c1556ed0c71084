// Generates the app icon, the adaptive icon's layers, the splash images and the favicon.
// Program: rsvg-convert.
import { COLORS } from '../../src/theme/colors';
import { renderPng } from './svg';

const { light, dark } = COLORS;

/** The origin is the centre of the image. */
const VIEW_BOX = '-512 -512 1024 1024';
const FULL_BLEED = 'x="-512" y="-512" width="1024" height="1024"';

/** Keeps the logo inside the circle that every Android launcher mask leaves visible. */
const ANDROID_SAFE_SCALE = 0.62;

/** Draws the logo: a fuel drop, with a cut-out gauge that reads full. */
function drawLogo(color: string, scale: number): string {
  return `
    <mask id="gauge">
      <rect ${FULL_BLEED} fill="white"/>
      <g transform="translate(0 104)">
        <path d="M-156 42A162 162 0 0 1 81 -140" fill="none" stroke="black" stroke-width="52"
          stroke-linecap="round"/>
        <path d="M10 -49A50 50 0 1 0 10 49L177 14A14 14 0 0 0 177 -14Z"
          transform="rotate(-22)"/>
      </g>
    </mask>
    <path transform="scale(${scale})" fill="${color}" mask="url(#gauge)"
      d="M-22 -352Q0 -376 22 -352C130 -232 262 -78 262 88A262 262 0 0 1 -262 88C-262 -78 -130 -232 -22 -352Z"/>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="teal" x2="0" y1="-0.6" y2="0.9">
      <stop stop-color="${dark.accent}"/>
      <stop offset="1" stop-color="${light.accent}"/>
    </linearGradient>
    <rect ${FULL_BLEED} rx="${cornerRadius}" fill="url(#teal)"/>`;
}

function renderIcon(name: string, widthPx: number, content: string): void {
  renderPng(`assets/icons/${name}.png`, widthPx, { viewBox: VIEW_BOX, content });
}

renderIcon('icon', 1024, drawBackground(0) + drawLogo(light.onAccent, 1));
renderIcon('adaptive-background', 1024, drawBackground(0));
// The foreground has one colour, so it is also the monochrome layer.
renderIcon('adaptive-foreground', 1024, drawLogo(light.onAccent, ANDROID_SAFE_SCALE));
renderIcon('splash-light', 1024, drawLogo(light.accent, 1));
renderIcon('splash-dark', 1024, drawLogo(dark.accent, 1));
renderIcon('favicon', 96, drawBackground(224) + drawLogo(light.onAccent, 1.2));
