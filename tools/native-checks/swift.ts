import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { findFiles } from './project';

/** Checks syntax only: type checking needs Apple's SDK. */
export function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });
  const files = findFiles('{modules/*/ios,targets}/**/*.swift');
  assert.deepEqual(files.flatMap(findSyntaxErrors), [], 'Swift syntax errors');
  console.log(`${files.length} files parsed`);
}

function findSyntaxErrors(file: string): string[] {
  return parse('swift', readFileSync(file, 'utf8'))
    .root()
    .findAll({ rule: { kind: 'ERROR' } })
    .map((node) => `${file}:${node.range().start.line + 1}`);
}
