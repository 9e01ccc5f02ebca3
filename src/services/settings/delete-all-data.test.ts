import { placesRepo } from '@/services/places/places.repo';
import { savePlace } from '@/services/places/places.service';
import { buildDevice } from '@/test/device-builder';
import { buildPlace } from '@/test/place-builder';

import { deleteAllData } from './delete-all-data';
import { settingsRepo, updateSettings } from './settings.repo';

test('resets the language after the places are gone, since that can reload the app', async () => {
  await updateSettings({ language: 'ar' });
  await savePlace(buildPlace());
  const events: string[] = [];
  placesRepo.subscribe(() => events.push('places cleared'));
  settingsRepo.subscribe(({ language }) => language === null && events.push('language reset'));

  await deleteAllData(buildDevice().services);

  expect(events).toEqual(['places cleared', 'language reset']);
});
