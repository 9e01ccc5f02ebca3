import { DEV_PORTS, LOOPBACK_HOST, TEST_PORTS } from '../../dev/scripts/ports';

/** With `E2E_STACK=dev`, tests use a running `npm run dev` and start nothing. */
export const USES_DEV_STACK = process.env.E2E_STACK === 'dev';

export const APP_URL = USES_DEV_STACK
  ? `http://localhost:${DEV_PORTS.app}`
  : `http://${LOOPBACK_HOST}:${TEST_PORTS.app}`;

export const STAND_IN_URL = `http://${LOOPBACK_HOST}:${(USES_DEV_STACK ? DEV_PORTS : TEST_PORTS).standIn}`;
