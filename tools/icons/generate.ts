import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { buildIconFiles } from './build-icon-files';

for (const { path, content } of buildIconFiles()) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
