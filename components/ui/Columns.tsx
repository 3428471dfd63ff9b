import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '../common/Stack';
import { useIsWideLayout } from '../common/useLayout';

/** Puts each child into a column of equal width in the wide layout, and stacks them on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isWide = useIsWideLayout();
  // Both layouts have the same tree, so that turning a tablet keeps the children's state.
  return (
    <VStack gap={isWide ? 'xl' : 'row'} style={isWide && styles.columns}>
      {Children.map(children, (child) => child && <VStack fills={isWide}>{child}</VStack>)}
    </VStack>
  );
}

/** Shows `detail` beside the list in the wide layout. On a phone the detail is a screen of its own. */
export function ListDetailLayout({ detail, children }: { detail: ReactNode; children: ReactNode }): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <HStack gap="xl" fills style={styles.columns}>
      <VStack gap="none" fills>
        {children}
      </VStack>
      {isWide && (
        <VStack gap="none" fills>
          {detail}
        </VStack>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', alignItems: 'stretch' } });
