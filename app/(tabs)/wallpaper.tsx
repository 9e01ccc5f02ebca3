import type { ReactElement } from 'react';

import { WallpaperScreen } from '@/components/wallpaper/wallpaper-screen';
import { findPlaceOrFirst } from '@/services/places/places.service';
import { usePlaces } from '@/stores/places-store';
import { useWallpaperStore } from '@/stores/wallpaper-store';

export default function WallpaperRoute(): ReactElement | null {
  const placeId = useWallpaperStore((settings) => settings.placeId);
  const place = findPlaceOrFirst(usePlaces(), placeId);
  return place ? <WallpaperScreen place={place} /> : null;
}
