import type { Language } from '@/constants/languages';

import { getValidated } from './api-client';
import type { PlaceResult } from './generated/types.gen';
import { zPlaceResult, zPlaceSearchResponse } from './generated/zod.gen';

export async function searchPlaces(
  name: string,
  language: Language,
  signal: AbortSignal,
): Promise<PlaceResult[]> {
  const { body } = await getValidated('/v1/places', zPlaceSearchResponse, {
    params: { name, language },
    signal,
  });
  return body.results;
}

export async function fetchPlace(
  placeId: string,
  language: Language,
  signal: AbortSignal,
): Promise<PlaceResult> {
  const { body } = await getValidated(`/v1/places/${encodeURIComponent(placeId)}`, zPlaceResult, {
    params: { language },
    signal,
  });
  return body;
}
