import type { ReactElement } from 'react';

import { SearchScreen } from '@/components/search/search-screen';
import { useGoBack } from '@/hooks/use-go-back';

export default function SearchRoute(): ReactElement {
  const goBack = useGoBack();
  return <SearchScreen onBack={goBack} onSaved={goBack} />;
}
