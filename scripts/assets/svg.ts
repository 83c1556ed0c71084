import { execFileSync } from 'node:child_process';

import { prepareOutputPath } from './files';

type Drawing = { viewBox: string; content: string };

/** Rasterises `drawing` to a PNG of `widthPx` at `relativePath` in the repository. */
export function renderPng(relativePath: string, widthPx: number, drawing: Drawing): void {
  execFileSync(
    'rsvg-convert',
    [`--width=${widthPx}`, `--output=${prepareOutputPath(relativePath)}`],
    {
      input: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${drawing.viewBox}">${drawing.content}</svg>`,
    },
  );
}
