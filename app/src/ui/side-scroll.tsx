import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { space } from './tokens';

/** Scrolls sideways, through the screen's padding to its edges. */
export function SideScroll(
  props: Pick<ScrollViewProps, 'children' | 'onScroll'> & { ref?: Ref<ScrollView> },
): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toEdges}
      contentContainerStyle={styles.fromEdges}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space(4), flexGrow: 0, flexShrink: 0 },
  fromEdges: { paddingHorizontal: space(4) },
});
