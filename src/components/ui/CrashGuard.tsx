import type {PropsWithChildren, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {FailurePage} from './FailurePage';

export function CrashGuard({children}: PropsWithChildren): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({resetErrorBoundary}) => (
        <FailurePage
          message="problems.booksAreSafe"
          onRetry={resetErrorBoundary}
        />
      )}>
      {children}
    </ErrorBoundary>
  );
}
