import { hash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { scripts } from '../../package.json';
import { runCommand } from './processes';
import { ROOT_DIRECTORY, SetupError } from './project';

const OUTPUT_PATTERNS = ['{assets,docs,modules,src,targets}/**', 'server/openapi.json'];
/** Rendered bitmaps differ between machines, so their generators are not checked. */
const UNCHECKED_GENERATORS = ['generate:brand', 'generate:wallpaper'];

function hashFiles(): Map<string, string> {
  const files = globSync(OUTPUT_PATTERNS, { cwd: ROOT_DIRECTORY, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return new Map(files.map((file) => [file, hash('sha1', readFileSync(file))]));
}

/** Runs every `generate:*` script, and throws if that changes a file. */
export function checkGeneratedFiles(): void {
  const before = hashFiles();
  for (const name of Object.keys(scripts)) {
    if (name.startsWith('generate:') && !UNCHECKED_GENERATORS.includes(name)) {
      runCommand('npm', ['run', '--silent', name]);
    }
  }
  const after = hashFiles();

  const changedFiles = [...new Set([...before.keys(), ...after.keys()])]
    .filter((file) => before.get(file) !== after.get(file))
    .map((file) => path.relative(ROOT_DIRECTORY, file));
  if (changedFiles.length > 0) {
    throw new SetupError(`Regenerated out-of-date files. Commit them: ${changedFiles.join(', ')}`);
  }
}
