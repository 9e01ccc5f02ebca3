import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { usePlaces } from '@/stores/places-store';

export default function IndexRoute(): ReactElement {
  return <Redirect href={usePlaces().length > 0 ? '/today' : '/onboarding'} />;
}
