import { useLayoutEffect, useRef, type ComponentRef, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends Pick<ViewProps, 'style' | 'onLayout' | 'children'> {
  ref: RefObject<ComponentRef<typeof View> | null>;
  index: number;
}

/** Recycling leaves the cells in any DOM order, which the Tab key and screen readers would follow. */
function setReadingOrder(cell: unknown, index: number): void {
  if (cell instanceof HTMLElement) {
    cell.style.setProperty('reading-order', String(index));
    cell.parentElement?.style.setProperty('reading-flow', 'source-order');
  }
}

/** FlashList's `CellRendererComponent`. */
export function ListCell({ ref, index, style, onLayout, children }: ListCellProps): ReactElement {
  useLayoutEffect(() => setReadingOrder(ref.current, index), [ref, index]);

  // React Native Web calls, after a timeout, the `onLayout` that the cell had when it was resized. If the list has
  // shrunk by then, that handler's index no longer exists and FlashList throws.
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
