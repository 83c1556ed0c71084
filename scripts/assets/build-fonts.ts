// Generates the Inter subsets that the app's text uses.
// Program: pyftsubset. Source package: @expo-google-fonts/inter.
import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';

import { prepareOutputPath, resolvePackagePath } from './files';

const WEIGHTS = { Regular: 400, Medium: 500, SemiBold: 600, Bold: 700 };

const UNICODE_RANGES = [
  '0020-007E', // Basic Latin
  '00A0-017F', // Latin-1 Supplement and Latin Extended-A
  '02BC', // The modifier apostrophe
  '1E12-1E13,1E3C-1E3D,1E44-1E45,1E4A-1E4B,1E70-1E71', // Tshivenda: ḓ ḽ ṅ ṋ ṱ
  '2010-2014,2018-201E,2022,2026,202F', // Dashes, quotation marks, bullet, ellipsis, narrow space
  '2212,2248', // Minus and almost-equal signs
];

for (const [style, weight] of Object.entries(WEIGHTS)) {
  execFileSync('pyftsubset', [
    resolvePackagePath(`@expo-google-fonts/inter/${weight}${style}/Inter_${weight}${style}.ttf`),
    `--output-file=${prepareOutputPath(`assets/fonts/Inter-${style}.ttf`)}`,
    `--unicodes=${UNICODE_RANGES.join(',')}`,
    '--layout-features=kern,tnum',
    '--no-hinting',
  ]);
}

copyFileSync(
  resolvePackagePath('@expo-google-fonts/inter/LICENSE_FONT'),
  prepareOutputPath('assets/fonts/OFL.txt'),
);
