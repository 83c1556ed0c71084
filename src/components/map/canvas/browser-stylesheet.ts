/**
 * Styles the two parts of maplibre-gl that the app uses: the canvas and a marker.
 * Expo links every imported CSS file from index.html, so maplibre-gl.css would delay every screen.
 */
export const BROWSER_STYLESHEET = `
  .maplibregl-map { overflow: hidden; -webkit-tap-highlight-color: transparent; }
  .maplibregl-canvas, .maplibregl-marker {
    position: absolute; top: 0; left: 0; cursor: grab; touch-action: none; user-select: none;
  }
  .maplibregl-canvas:active, .maplibregl-marker:active { cursor: grabbing; }
  .maplibregl-canvas:focus-visible { outline-offset: -3px; }
`;
