import { readFileSync } from 'node:fs';

import { buildIconFiles } from './build-icon-files';

test('matches the committed output of npm run generate:icons', () => {
  const outdatedFiles = buildIconFiles().filter(
    ({ path, content }) => readFileSync(path, 'utf8') !== content,
  );

  expect(outdatedFiles.map(({ path }) => path)).toEqual([]);
});
