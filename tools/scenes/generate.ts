/** Usage: npm run generate:scenes -- [--check] [directory...] */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { compileArtwork, listArtworkDirectories } from './compile-artwork';

const { values, positionals } = parseArgs({
  options: { check: { type: 'boolean' } },
  allowPositionals: true,
});

for (const directoryName of positionals.length > 0 ? positionals : listArtworkDirectories()) {
  const { path, content } = compileArtwork(directoryName);
  if (existsSync(path) && readFileSync(path, 'utf8') === content) continue;
  if (values.check) {
    console.error(`${path} is out of date. Run \`npm run generate:scenes\`.`);
    process.exitCode = 1;
  } else {
    writeFileSync(path, content);
    console.log(`${path}: ${Math.round(content.length / 1000)} KB`);
  }
}
