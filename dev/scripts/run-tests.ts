import { runCommand } from './processes';
import { getNodeTool, getPythonTool, runScript, SERVER_DIRECTORY } from './project';
import { runSteps } from './steps';

runScript(() => {
  const pytest = getPythonTool('pytest');
  runSteps({
    jest: () => runCommand(getNodeTool('jest'), []),
    pytest: () => runCommand(pytest, [], { cwd: SERVER_DIRECTORY }),
    playwright: () => runCommand(getNodeTool('playwright'), ['test', '--project', 'flows']),
  });
});
