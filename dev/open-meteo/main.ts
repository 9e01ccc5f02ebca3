import { serve } from '@hono/node-server';

import { createStandInApp } from './app';

// Usage: tsx dev/open-meteo/main.ts PORT
serve({ fetch: createStandInApp().fetch, hostname: '127.0.0.1', port: Number(process.argv[2]) });
