import { execFileSync } from 'node:child_process';
import { globSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the absolute paths that match `pattern`, which is relative to `directory`. */
export function findFiles(pattern: string, directory = ROOT_DIRECTORY): string[] {
  return globSync(pattern, { cwd: directory })
    .map((file) => path.join(directory, file))
    .sort();
}

/** Shows the command's output, and throws if its exit code is not 0. */
export function runCommand(command: string, args: string[], directory = ROOT_DIRECTORY): void {
  execFileSync(command, args, { cwd: directory, stdio: 'inherit' });
}
