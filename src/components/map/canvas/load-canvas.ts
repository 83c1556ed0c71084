import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { GLYPH_MODULES, TILES_MODULE } from './asset-modules';
import { MapCanvas } from './MapCanvas';
import type { LoadedCanvas } from './types';

/** MapLibre cannot read inside an Android package, so expo-asset extracts the file first. */
async function extractAsset(assetModule: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
  return new File(localUri);
}

/** A build renames assets, so the glyphs are copied into the layout that MapLibre requests. */
async function copyGlyphs(): Promise<string> {
  const directory = Paths.join(Paths.cache, 'map-glyphs');
  for (const [glyphPath, assetModule] of Object.entries(GLYPH_MODULES)) {
    const source = await extractAsset(assetModule);
    const destination = new File(directory, glyphPath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await source.copy(destination, { overwrite: true });
  }
  return directory;
}

export async function loadCanvas(): Promise<LoadedCanvas> {
  const [tiles, glyphDirectory] = await Promise.all([extractAsset(TILES_MODULE), copyGlyphs()]);
  return { MapCanvas, assetUrls: { tiles: tiles.uri, glyphDirectory } };
}
