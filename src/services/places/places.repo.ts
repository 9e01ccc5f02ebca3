import { z } from 'zod';

import { createRecordRepo } from '@/services/storage/record.repo';

import { placeSchema, type Place } from './place';

export interface SavedPlaces {
  /** In display order, with the current location first. */
  places: Place[];
  selectedPlaceId: string | null;
}

const savedPlacesSchema = z.object({
  // A damaged entry is dropped alone.
  places: z
    .array(placeSchema.nullable().catch(null))
    .transform((places) => places.filter((place) => place !== null)),
  selectedPlaceId: z.string().nullable().catch(null),
});

export const placesRepo = createRecordRepo<SavedPlaces>({
  name: 'places',
  schema: savedPlacesSchema,
  defaultValue: { places: [], selectedPlaceId: null },
});
