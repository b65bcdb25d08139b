import {NavigationContext} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import {refreshReads} from '@/hooks/useRead';
import {FailurePage} from './FailurePage';

export function CrashGuard({children}: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

function Crashed({resetErrorBoundary}: FallbackProps): ReactNode {
  const queries = useQueryClient();
  // The guard around the whole app has no navigator above it.
  const navigation = useContext(NavigationContext);

  async function retry(): Promise<void> {
    // Another screen may still hold the very read that this one threw on.
    await refreshReads(queries);
    resetErrorBoundary();
  }

  return (
    <FailurePage
      message="problems.booksAreSafe"
      onRetry={retry}
      onBack={navigation?.canGoBack() ? navigation.goBack : undefined}
    />
  );
}
