import path from 'node:path';

import { checkGeneratedFiles } from './generated-files';
import { runCommand } from './processes';
import {
  getNodeTool,
  getPythonTool,
  PYTHON_DIRECTORIES,
  ROOT_DIRECTORY,
  runScript,
  SERVER_DIRECTORY,
} from './project';
import { runSteps } from './steps';

const SCENERY_DIRECTORY = path.join(ROOT_DIRECTORY, 'tools/scenery');

runScript(() => {
  const ruff = getPythonTool('ruff');
  const mypy = getPythonTool('mypy');
  runSteps({
    'generated files': checkGeneratedFiles,
    oxfmt: () => runCommand(getNodeTool('oxfmt'), ['--check']),
    oxlint: () => runCommand(getNodeTool('oxlint'), []),
    tsc: () => runCommand(getNodeTool('tsc'), ['--noEmit']),
    'ruff format': () => runCommand(ruff, ['format', '--check', ...PYTHON_DIRECTORIES]),
    'ruff check': () => runCommand(ruff, ['check', ...PYTHON_DIRECTORIES]),
    'mypy (server)': () => runCommand(mypy, [], { cwd: SERVER_DIRECTORY }),
    'mypy (scenery)': () => runCommand(mypy, [], { cwd: SCENERY_DIRECTORY }),
  });
});
