import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { startBackend } from './backend';
import { getDatabaseUrl } from './database';
import { DEV_PORTS, LOOPBACK_HOST } from './ports';
import { assertPortIsFree, startService, waitUntilAvailable } from './processes';
import { getNodeTool, runScript, SetupError } from './project';

const LOOPBACK_NAMES = ['localhost', LOOPBACK_HOST];
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tap)/;
const PREVIEW_URL = `http://localhost:${DEV_PORTS.app}`;

const STAND_IN_NOTES = `
  Stand-in  http://${LOOPBACK_HOST}:${DEV_PORTS.standIn} (made-up weather)

  Cities to try
    서울 or Seoul   rain from 14:00      東京 or Tokyo   clear
    Berlin         folding umbrella     London         drizzle
    Sapporo        snow                 Singapore      thunder
    San Francisco  fog                  Toronto        freezing rain
    Riyadh         heat, UV and wind    Sydney         much colder tomorrow`;

function getLanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function getApiUrl(): URL {
  const defaultUrl = `http://${getLanAddress() ?? 'localhost'}:${DEV_PORTS.server}`;
  const url = URL.parse(process.env.SKYSILL_API_URL || defaultUrl);
  if (!url?.protocol.startsWith('http')) {
    throw new SetupError(`SKYSILL_API_URL must look like ${defaultUrl}`);
  }
  return url;
}

runScript(async () => {
  const isLive = parseArgs({ options: { live: { type: 'boolean' } } }).values.live === true;
  const apiUrl = getApiUrl();
  const isLoopback = LOOPBACK_NAMES.includes(apiUrl.hostname);
  const host = isLoopback ? LOOPBACK_HOST : '0.0.0.0';

  await assertPortIsFree(DEV_PORTS.app, host, 'Expo');
  await startBackend({
    databaseUrl: getDatabaseUrl(),
    host,
    port: DEV_PORTS.server,
    allowedOrigins: [...LOOPBACK_NAMES, apiUrl.hostname].map(
      (name) => `http://${name}:${DEV_PORTS.app}`,
    ),
    standInPort: isLive ? null : DEV_PORTS.standIn,
  });

  const expoArguments = [
    ['start', isLive ? '.' : 'dev', '--dev-client'],
    ['--port', String(DEV_PORTS.app)],
    ['--host', isLoopback ? 'localhost' : 'lan'],
  ].flat();
  startService(getNodeTool('expo'), expoArguments, {
    env: { SKYSILL_API_URL: apiUrl.origin, ...(!isLive && { EXPO_OFFLINE: '1' }) },
  });
  await waitUntilAvailable(`${PREVIEW_URL}/status`);

  console.log(`
Skysill is running. Press Ctrl-C to stop it.

  Preview   ${PREVIEW_URL}
  Server    ${apiUrl.origin}${isLive ? ' (weather from Open-Meteo)' : STAND_IN_NOTES}
`);
});
