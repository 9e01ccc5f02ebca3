import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { AppNavigator } from '@/components/layout/app-navigator';
import { AppProviders } from '@/components/layout/app-providers';
import { FailureScreen } from '@/components/layout/failure-screen';
import { useBoot } from '@/hooks/use-boot';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen onRetry={() => void retry()} />;
}

export default function RootLayout(): ReactElement | null {
  const { status, retry } = useBoot();
  if (status === 'loading') return null;
  return (
    <AppProviders>
      {status === 'ready' ? <AppNavigator /> : <FailureScreen onRetry={retry} />}
    </AppProviders>
  );
}
