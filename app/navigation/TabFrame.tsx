import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { useActiveClass } from '@/stores/classes';
import { TabVisibility } from './TabVisibility';

/** Wraps every tab. The key resets a tab's filters and selection when the class changes. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const { classId } = useActiveClass();
  return (
    <TabVisibility key={classId}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </TabVisibility>
  );
}
