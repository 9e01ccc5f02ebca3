import type { Page } from '@playwright/test';

import type { Place } from '@/services/places/place';

import type { DevState } from '../../dev/dev-store';
import { getCityByName } from '../../dev/open-meteo/city-lookup';

interface Seed {
  /** Records by name, without the `skysill/` prefix and the version envelope. */
  records: Record<string, unknown>;
  fakes: Partial<DevState>;
}

/** Builds the place that saving the stand-in's city `name` in English would store. */
export function buildPlace(name: string, overrides: Partial<Place> = {}): Place {
  const city = getCityByName(name);
  const englishName = city.names.en ?? city.name;
  return {
    id: String(city.id),
    name: englishName,
    localName: englishName,
    nameLanguage: 'en',
    admin1: city.admin1 ?? null,
    countryCode: city.countryCode,
    latitude: Number(city.latitude.toFixed(2)),
    longitude: Number(city.longitude.toFixed(2)),
    createdAt: 0,
    ...overrides,
  };
}

/** Fills the storage before the first launch. A reload keeps what the app has stored since. */
export async function seedStorage(page: Page, seed: Seed): Promise<void> {
  await page.addInitScript(({ records, fakes }) => {
    if (sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [name, data] of Object.entries(records)) {
      localStorage.setItem(`skysill/${name}`, JSON.stringify({ version: 1, data }));
    }
    const state = { isPanelButtonVisible: false, ...fakes };
    localStorage.setItem('skysill-dev/state', JSON.stringify({ state, version: 0 }));
  }, seed);
}
