import { setTimeout } from 'node:timers/promises';

import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { createCityRegistry } from './city-registry';
import { behaviorSchema, registrationSchema, type Behavior } from './control';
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

/** Creates the stand-in: the provider's routes under `/v1`, and its controls under `/control`. */
export function createStandInApp(): Hono {
  const app = new Hono();
  const registry = createCityRegistry();
  const globalBehavior: Behavior = {};

  async function sendReply(
    context: Context,
    cityBehavior: Behavior | undefined,
    buildBody: (now: number) => object,
  ): Promise<Response> {
    await setTimeout(cityBehavior?.delayMs ?? globalBehavior.delayMs ?? 0);
    const now = Math.floor((cityBehavior?.now ?? globalBehavior.now ?? Date.now()) / 1000);
    const failure = cityBehavior?.failure ?? globalBehavior.failure;
    return buildFailure(context, failure) ?? context.json(buildBody(now));
  }

  function sendWeather(context: Context, buildReply: typeof buildForecastReply): Promise<Response> {
    const query = context.req.query();
    const { latitude, longitude } = parseRequest(coordinatesSchema, query);
    const { city, behavior } = registry.getByCoordinates(latitude, longitude);
    return sendReply(context, behavior, (now) => buildReply(city, query, now));
  }

  app.get('/v1/forecast', (context) => sendWeather(context, buildForecastReply));
  app.get(AIR_QUALITY_PATH, (context) => sendWeather(context, buildAirQualityReply));
  app.get('/v1/search', (context) =>
    sendReply(context, registry.findByName(context.req.query('name') ?? '')?.behavior, () =>
      buildSearchReply(registry.listSearchableCities(), context.req.query()),
    ),
  );
  app.get('/v1/get', (context) =>
    sendReply(context, undefined, () =>
      buildLocationReply(registry.listSearchableCities(), context.req.query()),
    ),
  );

  app.get('/control', (context) => context.json(globalBehavior));
  app.patch('/control', async (context) => {
    Object.assign(globalBehavior, parseRequest(behaviorSchema, await context.req.json()));
    return context.json(globalBehavior);
  });
  app.post('/control/cities', async (context) => {
    const registration = parseRequest(registrationSchema, await context.req.json());
    return context.json(registry.registerCity(registration), 201);
  });
  app.patch('/control/cities/:id', async (context) => {
    const behavior = parseRequest(behaviorSchema, await context.req.json());
    registry.updateBehavior(Number(context.req.param('id')), behavior);
    return context.body(null, 204);
  });

  app.onError((error, context) => {
    const isInvalidRequest = error instanceof InvalidRequestError || error instanceof SyntaxError;
    return context.json({ error: true, reason: error.message }, isInvalidRequest ? 400 : 500);
  });
  return app;
}
