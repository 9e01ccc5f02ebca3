/** Checks all that can be checked of the native code without the Android and iOS SDKs. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { lintKotlin, testKotlin } from './kotlin';
import { checkPrebuild } from './prebuild';
import { checkSwiftSyntax } from './swift';

const CHECKS: Record<string, (temporaryDirectory: string) => void> = {
  'Kotlin tests': testKotlin,
  'Kotlin lint': lintKotlin,
  'Swift syntax': checkSwiftSyntax,
  'Prebuild and autolinking': checkPrebuild,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  console.log(`\n== ${name}`);
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'skysill-native-'));
  try {
    runCheck(temporaryDirectory);
  } catch (error) {
    console.error(`${name} failed: ${String(error)}`);
    process.exitCode = 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
