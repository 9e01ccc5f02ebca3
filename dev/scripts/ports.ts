export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = { app: 8081, server: 8000, standIn: 8010 };
/** The tests have their own ports, so that they can run beside `npm run dev`. */
export const TEST_PORTS = { app: 8181, server: 8100, standIn: 8110 };
