import { execFileSync } from 'node:child_process';
import { globSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Returns the absolute paths that match `pattern`, which is relative to `directory`. */
export function findFiles(pattern: string, directory = PROJECT_ROOT): string[] {
  return globSync(pattern, { cwd: directory })
    .map((file) => path.join(directory, file))
    .sort();
}

/** Shows the command's output, and throws if its exit code is not 0. */
export function runCommand(command: string, args: string[], directory = PROJECT_ROOT): void {
  execFileSync(command, args, { cwd: directory, stdio: 'inherit' });
}
