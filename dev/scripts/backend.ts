import { serve } from '@hono/node-server';

import { createStandInApp } from '../open-meteo/app';
import { clearResponseCache, prepareDatabase } from './database';
import { LOOPBACK_HOST } from './ports';
import { assertPortIsFree, startService, waitUntilAvailable } from './processes';
import { getPythonTool, SERVER_DIRECTORY } from './project';

interface BackendOptions {
  databaseUrl: URL;
  host: string;
  port: number;
  /** The browser origins that may call the server. */
  allowedOrigins: string[];
  /** Null uses the real provider. */
  standInPort: number | null;
}

/** Starts the stand-in in this process, and returns the server settings that select it. */
async function startStandIn(port: number, databaseUrl: URL): Promise<Record<string, string>> {
  await assertPortIsFree(port, LOOPBACK_HOST, 'the Open-Meteo stand-in');
  // Cached replies would hide edited weather, reused aliases and changed controls.
  const clearCache = (): Promise<void> => clearResponseCache(databaseUrl);
  await clearCache();
  serve({ fetch: createStandInApp(clearCache).fetch, hostname: LOOPBACK_HOST, port });

  const origin = `http://${LOOPBACK_HOST}:${port}`;
  return {
    OPEN_METEO_FORECAST_URL: origin,
    OPEN_METEO_AIR_QUALITY_URL: origin,
    OPEN_METEO_GEOCODING_URL: origin,
    OPEN_METEO_API_KEY: '',
    // Parallel flows share one client address, and each of their forecasts misses the cache.
    CLIENT_MISS_LIMITS: '100000/minute',
  };
}

/** Prepares the database, starts the stand-in and the server, and waits until the server answers. */
export async function startBackend(options: BackendOptions): Promise<void> {
  const { databaseUrl, host, port, allowedOrigins, standInPort } = options;
  const uvicorn = getPythonTool('uvicorn');
  await assertPortIsFree(port, host, 'the server');
  await prepareDatabase(databaseUrl);
  const providerSettings = standInPort === null ? {} : await startStandIn(standInPort, databaseUrl);

  startService(uvicorn, ['skysill.main:app', '--host', host, '--port', String(port)], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl.href,
      CORS_ALLOWED_ORIGINS: allowedOrigins.join(','),
      ...providerSettings,
    },
  });
  await waitUntilAvailable(`http://${LOOPBACK_HOST}:${port}/health`);
}
