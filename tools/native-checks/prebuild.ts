import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findFiles, ROOT_DIRECTORY, runCommand } from './project';

const PLATFORMS = ['android', 'apple'] as const;
type Platform = (typeof PLATFORMS)[number];

const PREBUILD_INPUTS =
  '{app.config.ts,package.json,tsconfig.json,assets,modules,plugins,src,targets}';

const platformConfigSchema = z.object({ modules: z.array(z.string()) }).optional();
const moduleConfigSchema = z.object({ android: platformConfigSchema, apple: platformConfigSchema });

/** Generates both native projects in `directory`, because prebuild writes into its project. */
export function checkPrebuild(directory: string): void {
  for (const input of findFiles(PREBUILD_INPUTS)) {
    cpSync(input, path.join(directory, path.basename(input)), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));

  process.env.SKYSILL_API_URL = 'https://api.skysill.example';
  runCommand('npx', ['expo', 'prebuild', '--platform', 'all', '--no-install'], directory);

  for (const platform of PLATFORMS) checkAutolinking(platform, directory);
  checkBackupIsAllowed(directory);
}

/** Every class that a local module declares must be defined in its sources and be linked. */
function checkAutolinking(platform: Platform, directory: string): void {
  const resolution = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { cwd: directory, encoding: 'utf8' },
  );
  for (const moduleDirectory of findFiles('modules/*')) {
    const configFile = path.join(moduleDirectory, 'expo-module.config.json');
    const config = moduleConfigSchema.parse(JSON.parse(readFileSync(configFile, 'utf8')));
    for (const className of config[platform]?.modules ?? []) {
      const sourceFile = path.join(moduleDirectory, getSourcePath(platform, className));
      assert.ok(existsSync(sourceFile), `${className} has no source file ${sourceFile}`);
      assert.ok(resolution.includes(`${className}"`), `${className} is not linked on ${platform}`);
      console.log(`${platform}: ${className} is linked`);
    }
  }
}

function getSourcePath(platform: Platform, className: string): string {
  return platform === 'android'
    ? `android/src/main/java/${className.replaceAll('.', '/')}.kt`
    : `ios/${className}.swift`;
}

/** The billing module's manifest supplies the backup rules, and the app's must not override them. */
function checkBackupIsAllowed(directory: string): void {
  const manifest = readFileSync(
    path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  assert.ok(
    !/allowBackup="false"|fullBackupContent|dataExtractionRules/.test(manifest),
    "The app's manifest overrides the backup rules of modules/skysill-billing",
  );
}
