import alpineLake from '../../../../assets/scenes/realistic/alpine-lake/scene.json';
import autumnValley from '../../../../assets/scenes/realistic/autumn-valley/scene.json';
import dunes from '../../../../assets/scenes/realistic/dunes/scene.json';
import fjord from '../../../../assets/scenes/realistic/fjord/scene.json';
import mistyRidges from '../../../../assets/scenes/realistic/misty-ridges/scene.json';
import volcano from '../../../../assets/scenes/realistic/volcano/scene.json';
import type { Scene } from '../scene';
import { createRealisticScene } from './create-realistic-scene';

export const REALISTIC_SCENES: readonly Scene[] = [
  createRealisticScene('alpine-lake', alpineLake),
  createRealisticScene('fjord', fjord),
  createRealisticScene('volcano', volcano),
  createRealisticScene('misty-ridges', mistyRidges),
  createRealisticScene('dunes', dunes),
  createRealisticScene('autumn-valley', autumnValley),
];
