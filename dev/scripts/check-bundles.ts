import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runCommand } from './processes';
import { getNodeTool, ROOT_DIRECTORY, runScript, SetupError } from './project';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/bundles');
const PLATFORMS = ['android', 'ios'];
/** Source maps list paths relative to the repository, with a leading slash. */
const PRODUCTION_ENTRY = '/index.ts';
const FORBIDDEN_PATTERN = /^\/(dev|e2e|src\/test|node_modules\/skysill-dev)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listSources(platform: string): string[] {
  return globSync(path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform, '*.map')).flatMap(
    (file) => sourceMapSchema.parse(JSON.parse(readFileSync(file, 'utf8'))).sources,
  );
}

function checkBundle(platform: string): void {
  const sources = listSources(platform);
  // Otherwise a change in the form of the paths would make this check pass for any bundle.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new SetupError(`The ${platform} source map does not list ${PRODUCTION_ENTRY}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new SetupError(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none for development.`);
}

runScript(() => {
  const exportArguments = [
    ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.map((platform) => ['--platform', platform]),
    // The Hermes compiler has no build for Linux on Arm.
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [],
  ].flat();
  runCommand(getNodeTool('expo'), exportArguments, {
    env: { SKYSILL_API_URL: 'https://api.skysill.example' },
  });
  PLATFORMS.forEach(checkBundle);
});
