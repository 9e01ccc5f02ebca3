import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Every directory with Python code. All of them use the server's tools. */
export const PYTHON_DIRECTORIES = ['server', 'bench/server', 'tools/scenery'];

/** A problem that the developer can fix. Scripts print its message without a stack trace. */
export class SetupError extends Error {}

/** Fills unset environment variables from `.env`, then from `.env.example`. */
export function loadEnvironment(): void {
  for (const name of ['.env', '.env.example']) {
    const file = path.join(ROOT_DIRECTORY, name);
    if (existsSync(file)) process.loadEnvFile(file);
  }
}

/** Returns the path of a program in the server's virtual environment. */
export function getPythonTool(name: string): string {
  const file = path.join(SERVER_DIRECTORY, '.venv/bin', name);
  if (!existsSync(file)) {
    throw new SetupError(`server/.venv has no ${name}. Run \`poetry install\` in server/.`);
  }
  return file;
}

export function getNodeTool(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}

export function runScript(main: () => Promise<void> | void): void {
  loadEnvironment();
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    });
}
