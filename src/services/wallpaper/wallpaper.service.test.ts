import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAY_MS, HOUR_MS } from '@/constants/durations';
import { entitlementRepo } from '@/services/billing/entitlement.repo';
import { forecastRepo } from '@/services/forecast/forecast.repo';
import { placesRepo } from '@/services/places/places.repo';
import type { WallpaperTimeline } from '@/services/scene/scene-format';
import { decodeTimelineFrame, selectTimelineFrame } from '@/services/scene/timeline-codec';
import { deleteAllData } from '@/services/settings/delete-all-data';
import { updateSettings } from '@/services/settings/settings.repo';
import { buildClock, buildDevice } from '@/test/device-builder';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildPlace } from '@/test/place-builder';

import { updateWallpaperSettings } from './wallpaper-settings.repo';
import { publishWallpaper, setLiveWallpaper } from './wallpaper.service';

const NOW = getTestInstant('09:10');
const PLACE = buildPlace();

function buildServices({ isActive = false, now = NOW } = {}) {
  const wallpaper = {
    supportsLiveWallpaper: true as const,
    publish: jest.fn(async (_timeline: WallpaperTimeline) => undefined),
    clear: jest.fn(async () => undefined),
    isActive: async () => isActive,
    openSystemPreview: jest.fn(async () => undefined),
  };
  return { wallpaper, clock: buildClock(now) };
}

function getPublishedFrame({ wallpaper }: ReturnType<typeof buildServices>, instant: number) {
  const [timeline] = wallpaper.publish.mock.lastCall ?? [];
  if (!timeline) throw new Error('No timeline was published');
  return decodeTimelineFrame(timeline, selectTimelineFrame(timeline, instant));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await placesRepo.update(() => ({ places: [PLACE], selectedPlaceId: null }));
  await forecastRepo.save(PLACE, buildForecast({ now: NOW }));
  await entitlementRepo.update((record) => ({ ...record, previewStartedAt: NOW }));
  await updateWallpaperSettings({ isSet: true });
});

test('publishes nothing if the wallpaper was never set', async () => {
  const services = buildServices();
  await updateWallpaperSettings({ isSet: false });
  await publishWallpaper(services);
  expect(services.wallpaper.publish).not.toHaveBeenCalled();
});

test('publishes if the wallpaper was set in the system picker', async () => {
  const services = buildServices({ isActive: true });
  await updateWallpaperSettings({ isSet: false });
  await publishWallpaper(services);
  expect(services.wallpaper.publish).toHaveBeenCalledTimes(1);
});

test('publishes once for concurrent calls with the same inputs', async () => {
  const services = buildServices();
  await Promise.all([publishWallpaper(services), publishWallpaper(services)]);
  expect(services.wallpaper.publish).toHaveBeenCalledTimes(1);
});

test.each<[string, () => Promise<unknown>]>([
  ['style', () => updateWallpaperSettings({ style: 'realistic' })],
  ['scene', () => updateWallpaperSettings({ storySceneId: 'desert-oasis' })],
  ['text position', () => updateWallpaperSettings({ textPosition: 'bottom' })],
  ['language', () => updateSettings({ language: 'de' })],
  ['forecast', () => forecastRepo.save(PLACE, buildForecast({ now: NOW + HOUR_MS }))],
  ['entitlement', () => entitlementRepo.clear()],
])('publishes again after a change of %s', async (_name, applyChange) => {
  const services = buildServices();
  await publishWallpaper(services);
  await applyChange();
  await publishWallpaper(services);
  expect(services.wallpaper.publish).toHaveBeenCalledTimes(2);
});

test('moves Daily Mix to the next day without a forecast', async () => {
  const services = buildServices();
  await forecastRepo.clear();
  await updateWallpaperSettings({ style: 'dailyMix' });
  await publishWallpaper(services);
  const getSources = () =>
    getPublishedFrame(services, NOW + DAY_MS).layers.map(({ source }) => source);
  const previousSources = getSources();
  await publishWallpaper({ ...services, clock: buildClock(NOW + DAY_MS) });
  expect(getSources()).not.toEqual(previousSources);
});

test('tries again after a failed publish', async () => {
  const services = buildServices();
  services.wallpaper.publish.mockRejectedValueOnce(new Error('Disk full'));
  await expect(publishWallpaper(services)).rejects.toThrow('Disk full');
  await publishWallpaper(services);
  expect(services.wallpaper.publish).toHaveBeenCalledTimes(2);
});

test('drops the caption at the instant the preview ends', async () => {
  const services = buildServices();
  await publishWallpaper(services);
  expect(getPublishedFrame(services, NOW + 72 * HOUR_MS - 1).caption).not.toBeNull();
  expect(getPublishedFrame(services, NOW + 72 * HOUR_MS).caption).toBeNull();
});

test('shows a still Story scene without Plus, also when the clock is set back', async () => {
  const services = buildServices({ now: NOW + 4 * DAY_MS });
  await updateWallpaperSettings({ style: 'realistic' });
  await publishWallpaper(services);
  const { layers } = getPublishedFrame(services, NOW);
  expect(layers.flatMap(({ tracks }) => tracks)).toEqual([]);
  expect(layers.map(({ source }) => source.type)).not.toContain('image');
});

test('clears the timeline after deleteAllData', async () => {
  const services = buildServices();
  await deleteAllData(buildDevice().services);
  await publishWallpaper(services);
  expect(services.wallpaper.clear).toHaveBeenCalledTimes(1);
});

test('has published by the time the system preview opens', async () => {
  const { wallpaper, clock } = buildServices();
  await updateWallpaperSettings({ isSet: false });
  wallpaper.openSystemPreview.mockImplementation(async () => {
    expect(wallpaper.publish).toHaveBeenCalledTimes(1);
  });
  await setLiveWallpaper(wallpaper, clock);
  expect(wallpaper.openSystemPreview).toHaveBeenCalledTimes(1);
});
