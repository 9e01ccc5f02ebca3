import { runCommand } from './processes';
import { getNodeTool, getPythonTool, PYTHON_DIRECTORIES, runScript } from './project';

runScript(() => {
  runCommand(getNodeTool('oxfmt'), []);
  runCommand(getPythonTool('ruff'), ['format', ...PYTHON_DIRECTORIES]);
});
