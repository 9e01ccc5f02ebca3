import AsyncStorage from '@react-native-async-storage/async-storage';

import { settingsRepo } from './settings.repo';

test('resets a damaged setting and keeps the valid ones', async () => {
  const data = { language: 'ko', theme: 42, windUnit: 'mph' };
  await AsyncStorage.setItem('skysill/settings', JSON.stringify({ version: 1, data }));

  expect(await settingsRepo.read()).toMatchObject({
    language: 'ko',
    theme: 'system',
    windUnit: 'mph',
  });
});
