import type { Page, Route } from '@playwright/test';
import { z } from 'zod';

import { getCityAt } from '../../dev/open-meteo/city-lookup';
import type { Alias, Behavior } from '../../dev/open-meteo/control';
import { STAND_IN_URL } from './stack';

const coordinatesSchema = z.object({ latitude: z.number(), longitude: z.number() });

async function createAlias(alias: Alias): Promise<z.infer<typeof coordinatesSchema>> {
  const body = JSON.stringify(alias);
  const response = await fetch(`${STAND_IN_URL}/control/aliases`, { method: 'POST', body });
  if (!response.ok) throw new Error(`The stand-in refused ${body}: ${await response.text()}`);
  return coordinatesSchema.parse(await response.json());
}

/**
 * Sends each forecast request to the real server under fresh alias coordinates. The stand-in then
 * answers with this page's clock and weather, and no two requests share a cache entry.
 */
export async function routeForecasts(
  page: Page,
  getBehavior: (cityId: number) => Behavior,
): Promise<void> {
  async function redirectToAlias(route: Route): Promise<void> {
    const url = new URL(route.request().url());
    const latitude = Number(url.searchParams.get('latitude'));
    const longitude = Number(url.searchParams.get('longitude'));
    const behavior = getBehavior(getCityAt(latitude, longitude).id);
    const alias = await createAlias({ ...behavior, latitude, longitude });
    url.searchParams.set('latitude', alias.latitude.toFixed(2));
    url.searchParams.set('longitude', alias.longitude.toFixed(2));
    await route.continue({ url: url.href });
  }

  await page.route('**/v1/forecast?*', redirectToAlias);
}
