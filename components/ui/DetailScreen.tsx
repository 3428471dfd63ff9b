import type { ReactElement } from 'react';
import { BackBar } from './ActionBar';
import { Screen, type ScreenProps } from './Screen';
import { ScrollContent } from './ScrollContent';

/** A narrow scrolling screen whose only action is Back. */
export function DetailScreen({
  title,
  caption,
  children,
}: Pick<ScreenProps, 'title' | 'caption' | 'children'>): ReactElement {
  return (
    <Screen title={title} caption={caption} footer={<BackBar />} isNarrow>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
