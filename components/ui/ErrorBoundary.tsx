import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState } from './EmptyState';
import { PageBackground } from './PageBackground';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageBackground>
      <ErrorState message={t('common.crashMessage')} onRetry={resetErrorBoundary} />
    </PageBackground>
  );
}

export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ReactErrorBoundary FallbackComponent={CrashFallback}>{children}</ReactErrorBoundary>;
}
