import { z } from 'zod';

import { createEmitter } from '@/lib/emitter';
import { hasSameCoordinates, placeSchema, type Place } from '@/services/places/place';
import { placesRepo } from '@/services/places/places.repo';
import { createRecordRepo, listRecordNames, type RecordRepo } from '@/services/storage/record.repo';

import { forecastSchema, type Forecast } from './forecast';

const NAME_PREFIX = 'forecast/';

const cacheEntrySchema = z
  .object({
    coordinates: placeSchema.pick({ latitude: true, longitude: true }),
    forecast: forecastSchema,
  })
  .nullable();

type CacheEntry = z.infer<typeof cacheEntrySchema>;

const recordsByName = new Map<string, RecordRepo<CacheEntry>>();
const updates = createEmitter<{ place: Place; forecast: Forecast }>();

function getRecord(name: string): RecordRepo<CacheEntry> {
  const record =
    recordsByName.get(name) ??
    createRecordRepo({ name, schema: cacheEntrySchema, defaultValue: null });
  recordsByName.set(name, record);
  return record;
}

async function isPlaceSaved(place: Place): Promise<boolean> {
  const { places } = await placesRepo.read();
  return places.some((saved) => saved.id === place.id && hasSameCoordinates(saved, place));
}

export const forecastRepo = {
  /** Returns null if nothing valid is cached for the present coordinates of `place`. */
  async read(place: Place): Promise<Forecast | null> {
    const entry = await getRecord(NAME_PREFIX + place.id).read();
    return entry && hasSameCoordinates(entry.coordinates, place) ? entry.forecast : null;
  },

  /** Does nothing if `place` was deleted or moved while its forecast was being fetched. */
  async save(place: Place, forecast: Forecast): Promise<void> {
    await getRecord(NAME_PREFIX + place.id).update(async (current) => {
      if (!(await isPlaceSaved(place))) return current;
      // Emitted before the write, so that a full disk does not hide a fetched forecast.
      updates.emit({ place, forecast });
      return { coordinates: { latitude: place.latitude, longitude: place.longitude }, forecast };
    });
  },

  async delete(placeId: string): Promise<void> {
    await getRecord(NAME_PREFIX + placeId).clear();
  },

  async clear(): Promise<void> {
    const names = await listRecordNames(NAME_PREFIX);
    await Promise.all(names.map((name) => getRecord(name).clear()));
  },

  subscribe: updates.subscribe,
};
