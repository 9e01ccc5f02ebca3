/** Usage: npm run generate:scenes -- [directory...] */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { compileArtwork, listArtworkDirectories } from './compile-artwork';

const directoryNames = process.argv.slice(2);

for (const directoryName of directoryNames.length > 0 ? directoryNames : listArtworkDirectories()) {
  const { path, content } = compileArtwork(directoryName);
  if (existsSync(path) && readFileSync(path, 'utf8') === content) continue;
  writeFileSync(path, content);
  console.log(`${path}: ${Math.round(content.length / 1000)} KB`);
}
