// Generates the map's glyph files. Reads the output of build-fonts.ts.
// Source package: fontnik.
import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { FONT_STACKS, GLYPH_RANGES } from '../../src/components/map/style/bundled-data';
import {
  prepareOutputPath,
  resolvePackagePath,
  resolveRepositoryPath,
  runInTemporaryDirectory,
} from './files';

for (const fontStack of FONT_STACKS) {
  runInTemporaryDirectory((directory) => {
    const fontPath = resolveRepositoryPath(`assets/fonts/${fontStack}.ttf`);
    execFileSync('node', [resolvePackagePath('fontnik/bin/build-glyphs'), fontPath, directory]);
    for (const range of GLYPH_RANGES) {
      copyFileSync(
        path.join(directory, `${range}.pbf`),
        prepareOutputPath(`assets/map/glyphs/${fontStack}/${range}.pbf`),
      );
    }
  });
}
