import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { startBackend } from './backend';
import { getDatabaseUrl } from './database';
import { LOOPBACK_HOST, TEST_PORTS } from './ports';
import { runCommand } from './processes';
import { getNodeTool, ROOT_DIRECTORY, runScript } from './project';

const EXPORT_DIRECTORY = 'dev/dist';
/** Metro caches the inlined server address under TMPDIR, so this export has its own cache. */
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/e2e');

function exportDevEntry(): void {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runCommand(getNodeTool('expo'), ['export', '--platform', 'web', 'dev'], {
    env: {
      SKYSILL_API_URL: `http://${LOOPBACK_HOST}:${TEST_PORTS.server}`,
      EXPO_OFFLINE: '1',
      TMPDIR: CACHE_DIRECTORY,
    },
  });
}

// Playwright starts this script, and begins when the exported app is served.
runScript(async () => {
  exportDevEntry();

  const databaseUrl = getDatabaseUrl();
  databaseUrl.pathname += '_e2e';
  await startBackend({
    databaseUrl,
    host: LOOPBACK_HOST,
    port: TEST_PORTS.server,
    allowedOrigins: [`http://${LOOPBACK_HOST}:${TEST_PORTS.app}`],
    standInPort: TEST_PORTS.standIn,
  });

  const app = new Hono()
    .use(serveStatic({ root: EXPORT_DIRECTORY }))
    .use(serveStatic({ root: EXPORT_DIRECTORY, path: 'index.html' }));
  serve({ fetch: app.fetch, hostname: LOOPBACK_HOST, port: TEST_PORTS.app });
});
