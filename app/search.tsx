import type { ReactElement } from 'react';

import { goBack } from '@/components/layout/navigation';
import { SearchScreen } from '@/components/search/search-screen';

export default function SearchRoute(): ReactElement {
  return <SearchScreen onBack={goBack} onSaved={goBack} />;
}
