import { convertDateToDayNumber } from '@/lib/local-time';

import { createRandom } from './random';
import type { Scene } from './scene';
import { SCENES } from './scene-catalog';

/** Keeps the seeds of different seed dates and cycles apart. */
const SEED_STRIDE = 100_003;

function shuffleScenes(scenes: readonly Scene[], random: () => number): Scene[] {
  const entries = scenes.map((scene) => ({ scene, rank: random() }));
  return entries.sort((first, second) => first.rank - second.rank).map(({ scene }) => scene);
}

/** Alternates the styles for as long as both have scenes left. */
function getCycleOrder(scenes: readonly Scene[], seed: number): Scene[] {
  const shuffled = shuffleScenes(scenes, createRandom(seed));
  const realistic = shuffled.filter((scene) => scene.style === 'realistic');
  const story = shuffled.filter((scene) => scene.style === 'story');
  return shuffled
    .flatMap((_, index) => [realistic[index], story[index]])
    .filter((scene) => scene !== undefined);
}

/**
 * The scene for a local `date`. Cycles count from `seedDate`; each shows every scene once, and no
 * scene follows itself. `scenes` must hold three or more.
 */
export function getDailyMixScene(date: string, seedDate: string, scenes = SCENES): Scene {
  const seedDayNumber = convertDateToDayNumber(seedDate);
  const dayCount = convertDateToDayNumber(date) - seedDayNumber;
  const cycleIndex = Math.floor(dayCount / scenes.length);
  const seed = seedDayNumber * SEED_STRIDE + cycleIndex;

  const order = getCycleOrder(scenes, seed);
  // Swapping the first two leaves the last in place, so the previous cycle needs no such check.
  if (order[0] === getCycleOrder(scenes, seed - 1).at(-1)) order.unshift(...order.splice(1, 1));

  const scene = order[dayCount - cycleIndex * scenes.length];
  if (!scene) throw new Error(`No Daily Mix scene for date "${date}" and seedDate "${seedDate}".`);
  return scene;
}
