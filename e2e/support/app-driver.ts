import { expect, type Page } from '@playwright/test';

import type { Language } from '@/constants/languages';
import type { Place } from '@/services/places/place';
import type { Settings } from '@/services/settings/settings.repo';

import type { DevState } from '../../dev/dev-store';
import { getCityAt, getCityByName } from '../../dev/open-meteo/city-lookup';
import type { Behavior } from '../../dev/open-meteo/control';
import { parseLocalTime } from '../../dev/open-meteo/time';
import type { Weather } from '../../dev/open-meteo/weather';
import { emulateDevice } from './browser';
import { routeForecasts } from './forecast-route';
import { buildPlace, seedStorage } from './seed';

const DEFAULT_DATE = '2026-05-14';
const DEFAULT_TIME = '09:10';
const DEFAULT_TIMEZONE = 'Asia/Seoul';
const LAUNCH_TIMEOUT_MS = 60_000;

export interface OpenOptions {
  /** Saved places, as stand-in city names or from `buildPlace`. Without any, onboarding opens. */
  places?: (string | Place)[];
  /** Replaces the weather of the first place. */
  weather?: Weather;
  /** The date and time in the first place, whose time zone is also the device's. */
  date?: string;
  time?: string;
  settings?: Partial<Settings>;
  /** Other stored records by name, without the `skysill/` prefix. */
  records?: Record<string, unknown>;
  fakes?: Partial<DevState>;
  path?: string;
}

export interface AppDriver {
  open: (options?: OpenOptions) => Promise<void>;
  /** Sets the weather, delay or failure of a city's later forecasts. It may precede `open`. */
  setForecast: (cityName: string, behavior: Omit<Behavior, 'now'>) => void;
  setFakes: (changes: Partial<DevState>) => Promise<void>;
  /** Advances the app's clock, and the stand-in's for this page. */
  advanceClock: (durationMs: number) => Promise<void>;
  /** Restarts the app with what it has stored, at `path` or else at its first screen. */
  relaunch: (path?: string) => Promise<void>;
  /** Fails if the page has thrown an uncaught error. */
  expectNoErrors: () => void;
}

/** Creates the driver of the dev entry in `page`. A `language` is stored as the user's choice. */
export function createAppDriver(page: Page, language?: Language): AppDriver {
  const behaviors = new Map<number, Behavior>();
  const errors: string[] = [];
  let clockOffsetMs = 0;
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));

  function updateBehavior(cityId: number, behavior: Behavior): void {
    behaviors.set(cityId, { ...behaviors.get(cityId), ...behavior });
  }

  function expectNoErrors(): void {
    expect(errors, 'uncaught errors in the page').toEqual([]);
  }

  async function launch(path = '/'): Promise<void> {
    await page.goto(path, { timeout: LAUNCH_TIMEOUT_MS });
    const hasStarted = async (): Promise<boolean> =>
      errors.length > 0 || (await page.locator('#root').innerText()) !== '';
    await expect
      .poll(hasStarted, { message: 'the app shows text', timeout: LAUNCH_TIMEOUT_MS })
      .toBe(true);
    expectNoErrors();
  }

  async function open(options: OpenOptions = {}): Promise<void> {
    const { date = DEFAULT_DATE, time = DEFAULT_TIME, weather, settings, fakes = {} } = options;
    const places = (options.places ?? []).map((place) =>
      typeof place === 'string' ? buildPlace(place) : place,
    );
    const firstCity = places[0] && getCityAt(places[0].latitude, places[0].longitude);
    const timezone = firstCity?.timezone ?? DEFAULT_TIMEZONE;
    const now = parseLocalTime(timezone, `${date}T${time}`) * 1000;
    const records = {
      settings: { language, ...settings },
      places: { places, selectedPlaceId: places[0]?.id ?? null },
      ...options.records,
    };
    if (firstCity && weather) updateBehavior(firstCity.id, { weather });
    clockOffsetMs = now - Date.now();

    await emulateDevice(page, timezone);
    await seedStorage(page, { records, fakes: { clockOffsetMs, ...fakes } });
    await routeForecasts(page, (id) => ({ ...behaviors.get(id), now: Date.now() + clockOffsetMs }));
    // Metro's sockets stay unconnected, so that saving a file does not reload a running test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await launch(options.path);
  }

  async function setFakes(changes: Partial<DevState>): Promise<void> {
    await page.evaluate((state) => void globalThis.skysillDev.setState(state), changes);
  }

  return {
    open,
    setForecast: (cityName, behavior) => updateBehavior(getCityByName(cityName).id, behavior),
    setFakes,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
      return setFakes({ clockOffsetMs });
    },
    relaunch: launch,
    expectNoErrors,
  };
}
