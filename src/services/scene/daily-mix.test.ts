import fc from 'fast-check';

import { addDays, convertDayNumberToDate } from '@/lib/local-time';

import { getDailyMixScene } from './daily-mix';
import type { Scene } from './scene';
import { DEFAULT_SCENE } from './scene-catalog';

const TEN_YEARS_IN_DAYS = 3653;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 12 };

function buildScenes(storyCount: number, realisticCount: number): Scene[] {
  return Array.from({ length: storyCount + realisticCount }, (_, index) => ({
    ...DEFAULT_SCENE,
    id: `scene-${index}`,
    style: index < storyCount ? 'story' : 'realistic',
  }));
}

function listDays(seedDate: string, scenes: Scene[], dayCount: number, firstDay = 0) {
  return Array.from({ length: dayCount }, (_, index) =>
    getDailyMixScene(addDays(seedDate, firstDay + index), seedDate, scenes),
  );
}

const seedDates = fc.integer({ min: 20_000, max: 30_000 }).map(convertDayNumberToDate);
const catalogs = fc
  .tuple(fc.integer({ min: 3, max: 8 }), fc.integer({ min: 0, max: 8 }))
  .map(([storyCount, realisticCount]) => buildScenes(storyCount, realisticCount));

test('never repeats on consecutive days in ten years, also before the seed date', () => {
  fc.assert(
    fc.property(seedDates, catalogs, (seedDate, scenes) => {
      const days = listDays(seedDate, scenes, TEN_YEARS_IN_DAYS, -30);
      expect(days.filter((scene, index) => scene === days[index - 1])).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('shows every scene once in each cycle for ten years', () => {
  fc.assert(
    fc.property(seedDates, catalogs, (seedDate, scenes) => {
      const days = listDays(seedDate, scenes, TEN_YEARS_IN_DAYS);
      for (let start = 0; start + scenes.length <= days.length; start += scenes.length) {
        expect(new Set(days.slice(start, start + scenes.length)).size).toBe(scenes.length);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('alternates the styles', () => {
  const styles = listDays('2026-06-25', buildScenes(6, 6), 4, 10).map((scene) => scene.style);
  expect(styles).toEqual(['realistic', 'story', 'realistic', 'story']);
});

test('orders each cycle differently', () => {
  const scenes = buildScenes(6, 6);
  expect(listDays('2026-06-25', scenes, 12, 12)).not.toEqual(listDays('2026-06-25', scenes, 12));
});

test('orders the scenes differently for another seed date', () => {
  const scenes = buildScenes(6, 6);
  expect(listDays('2026-06-26', scenes, 12)).not.toEqual(listDays('2026-06-25', scenes, 12));
});
