import { parseArgs } from 'node:util';

import { runCommand } from './processes';
import { getNodeTool, runScript } from './project';

// Usage: npm run screenshots -- [NAME_PATTERN...] [--variants light,dark,ko] [--narrow]
runScript(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variants: { type: 'string' },
      narrow: { type: 'boolean' },
      workers: { type: 'string' },
    },
  });
  const playwrightArguments = [
    ['test', '--project', 'screenshots'],
    positionals.length > 0 ? ['--grep', positionals.join('|')] : [],
    values.workers ? ['--workers', values.workers] : [],
  ].flat();
  runCommand(getNodeTool('playwright'), playwrightArguments, {
    env: {
      SCREENSHOT_NARROW: String(values.narrow === true),
      ...(values.variants && { SCREENSHOT_VARIANTS: values.variants }),
    },
  });
  console.log('The screenshots are in output/screenshots.');
  if (positionals.length === 0) runCommand('npm', ['run', '--silent', 'scenes:sheet']);
});
