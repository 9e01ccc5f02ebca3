import type { ReactElement } from 'react';

import { TodayScreen } from '@/components/today/today-screen';
import { useLinkedPlace } from '@/hooks/use-linked-place';
import { useSelectedPlace } from '@/stores/places-store';

export default function TodayRoute(): ReactElement | null {
  const place = useSelectedPlace();
  useLinkedPlace();
  return place ? <TodayScreen place={place} /> : null;
}
