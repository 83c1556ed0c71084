/**
 * Styles the three parts of maplibre-gl that the app uses: the canvas, a marker and the scale bar.
 * Expo links every imported CSS file from index.html, so maplibre-gl.css would delay every screen.
 */
export const BROWSER_STYLESHEET = `
  .maplibregl-map { overflow: hidden; -webkit-tap-highlight-color: transparent; }
  .maplibregl-canvas, .maplibregl-marker {
    position: absolute; top: 0; left: 0; cursor: grab; touch-action: none; user-select: none;
  }
  .maplibregl-canvas:active, .maplibregl-marker:active { cursor: grabbing; }
  .maplibregl-canvas:focus-visible { outline-offset: -3px; }
  .maplibregl-ctrl-top-left { position: absolute; top: 8px; left: 12px; pointer-events: none; }
  .maplibregl-ctrl-scale {
    border-bottom: 2px solid; color: var(--muted); font: 0.75rem Inter-Medium; white-space: nowrap;
  }
`;
