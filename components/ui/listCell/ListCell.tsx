import { useFlashListContext } from '@shopify/flash-list';
import { useLayoutEffect, type ComponentRef, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { setReadingOrder } from './readingOrder';

interface ListCellProps extends Pick<ViewProps, 'style' | 'onLayout' | 'children'> {
  ref: RefObject<ComponentRef<typeof View> | null>;
  index: number;
}

/** FlashList's `CellRendererComponent`. */
export function ListCell({ ref, index, style, onLayout, children }: ListCellProps): ReactElement {
  const list = useFlashListContext();
  useLayoutEffect(() => setReadingOrder(ref.current, index), [ref, index]);

  // The list can shrink, even in an uncommitted render, before a resize is reported. FlashList would then throw.
  function handleLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return (
    <View ref={ref} style={style} onLayout={handleLayout}>
      {children}
    </View>
  );
}
