import AsyncStorage from '@react-native-async-storage/async-storage';

import { getTranslator } from '@/i18n/translator';
import { SCENES } from '@/services/scene/scene-catalog';

import { getSceneName } from './scene-name';
import { getActiveStyle, getChosenScene } from './wallpaper-scene';
import { wallpaperSettingsRepo } from './wallpaper-settings.repo';

const DEFAULTS = wallpaperSettingsRepo.defaultValue;

test.each(['realistic', 'dailyMix'] as const)('reverts %s to story without Plus', (style) => {
  expect(getActiveStyle({ ...DEFAULTS, style }, false)).toBe('story');
});

test('ignores a Realistic id stored as the Story scene', () => {
  expect(getChosenScene('story', { ...DEFAULTS, storySceneId: 'fjord' }).id).toBe(
    'lakeside-village',
  );
});

test('has a different name for each scene', () => {
  const names = SCENES.map((scene) => getSceneName(scene, getTranslator('en')));
  expect(new Set(names).size).toBe(12);
});

test('keeps the valid fields of damaged settings', async () => {
  const data = { style: 7, textPosition: 'bottom', dailyMixSeedDate: '2026-13-45' };
  await AsyncStorage.setItem('skysill/wallpaper', JSON.stringify({ version: 1, data }));
  expect(await wallpaperSettingsRepo.read()).toMatchObject({
    style: 'story',
    textPosition: 'bottom',
    dailyMixSeedDate: null,
  });
});
