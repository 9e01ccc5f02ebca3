import { setTimeout } from 'node:timers/promises';

import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { createAliasRegistry } from './aliases';
import { CITIES } from './cities';
import { getCityAt } from './city-lookup';
import { aliasSchema, behaviorSchema, type Behavior } from './control';
import { buildAirQualityReply, buildForecastReply } from './forecast';
import { buildLocationReply, buildSearchReply } from './geocoding';
import { InvalidRequestError, parseRequest } from './invalid-request';

const AIR_QUALITY_PATH = '/v1/air-quality';

function createDegreesSchema(label: string, limit: number): z.ZodType<number> {
  const message = `${label} must be in range of -${limit} to ${limit}°`;
  return z.coerce.number(message).min(-limit, message).max(limit, message);
}

const coordinatesSchema = z.object({
  latitude: createDegreesSchema('Latitude', 90),
  longitude: createDegreesSchema('Longitude', 180),
});

function buildFailure(context: Context, failure: Behavior['failure']): Response | undefined {
  if (failure === 'rate-limited') {
    const reason = 'Minutely API request limit exceeded. Please try again in one minute.';
    return context.json({ error: true, reason }, 429, { 'Retry-After': '60' });
  }
  if (failure === 'truncated') {
    return context.text('{"latitude":Unexpected error while streaming data');
  }
  if (
    failure === 'overloaded' ||
    (failure === 'air-quality' && context.req.path === AIR_QUALITY_PATH)
  ) {
    return context.json({ error: true, reason: 'The service is overloaded' }, 503);
  }
  return undefined;
}

async function sendReply(
  context: Context,
  behavior: Behavior,
  buildBody: () => object,
): Promise<Response> {
  await setTimeout(behavior.delayMs ?? 0);
  return buildFailure(context, behavior.failure) ?? context.json(buildBody());
}

/**
 * Creates the stand-in: the provider's routes under `/v1`, and its controls under `/control`.
 * `onBehaviorChange` runs after each change to the behaviour of all requests.
 */
export function createStandInApp(onBehaviorChange: () => Promise<void>): Hono {
  const app = new Hono();
  const aliases = createAliasRegistry();
  const globalBehavior: Behavior = {};

  function sendWeather(context: Context, buildReply: typeof buildForecastReply): Promise<Response> {
    const query = context.req.query();
    const coordinates = parseRequest(coordinatesSchema, query);
    const target = aliases.findAlias(coordinates) ?? { ...globalBehavior, ...coordinates };
    const city = getCityAt(target.latitude, target.longitude);
    const weather = target.weather ?? city.weather;
    const now = Math.floor((target.now ?? Date.now()) / 1000);
    return sendReply(context, target, () => buildReply({ ...city, weather }, query, now));
  }

  app.get('/v1/forecast', (context) => sendWeather(context, buildForecastReply));
  app.get(AIR_QUALITY_PATH, (context) => sendWeather(context, buildAirQualityReply));
  app.get('/v1/search', (context) =>
    sendReply(context, globalBehavior, () => buildSearchReply(CITIES, context.req.query())),
  );
  app.get('/v1/get', (context) =>
    sendReply(context, globalBehavior, () => buildLocationReply(CITIES, context.req.query())),
  );

  app.patch('/control', async (context) => {
    Object.assign(globalBehavior, parseRequest(behaviorSchema, await context.req.json()));
    await onBehaviorChange();
    return context.json(globalBehavior);
  });
  app.post('/control/aliases', async (context) => {
    const alias = parseRequest(aliasSchema, await context.req.json());
    return context.json(aliases.addAlias(alias), 201);
  });

  app.onError((error, context) => {
    const isInvalidRequest = error instanceof InvalidRequestError || error instanceof SyntaxError;
    return context.json({ error: true, reason: error.message }, isInvalidRequest ? 400 : 500);
  });
  return app;
}
