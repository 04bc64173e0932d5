import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from './icon-button';
import { SIZE, space, useColors } from './tokens';

const EDGE = space(4);
const ARROW_WIDTH = SIZE.touch + space(3);

export interface SideScroller {
  /** Scrolls to a child that lies there, unless all of it is in view. */
  reveal: (child: LayoutRectangle) => void;
}

/**
 * Scrolls sideways, through the screen's padding to its edges. If it does not all fit, an arrow says so and turns the
 * page: the edge may fall between two items, and a mouse cannot drag.
 */
export function SideScroll({ children, ref }: { children: ReactNode; ref?: Ref<SideScroller> }): ReactNode {
  const { t } = useTranslation('ui');
  const colors = useColors();
  const scroller = useRef<ScrollView>(null);
  const scrolledBy = useRef(0);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setAtEnd] = useState(false);
  const inView = width - ARROW_WIDTH;

  useImperativeHandle(ref, () => ({
    reveal(child) {
      const left = child.x - scrolledBy.current;
      if (left < 0 || EDGE + left + child.width > inView)
        scroller.current?.scrollTo({ x: child.x, animated: false });
    },
  }));

  return (
    <View style={styles.toEdges} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fromEdges}
        onContentSizeChange={(content) => setContentWidth(content)}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrolledBy.current = contentOffset.x;
          setAtEnd(contentOffset.x + inView >= contentWidth - EDGE);
        }}
      >
        {children}
      </ScrollView>
      {contentWidth - EDGE > width && (
        <View style={[styles.arrow, { borderColor: colors.line }]}>
          <IconButton
            variant="tinted"
            icon={isAtEnd ? ChevronLeft : ChevronRight}
            label={t(isAtEnd ? 'scrollToStart' : 'scrollOn')}
            onPress={() =>
              scroller.current?.scrollTo({ x: isAtEnd ? 0 : scrolledBy.current + inView - SIZE.touch })
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toEdges: { flexDirection: 'row', marginHorizontal: -EDGE },
  fromEdges: { paddingHorizontal: EDGE },
  arrow: { width: ARROW_WIDTH, paddingStart: space(1), justifyContent: 'center', borderStartWidth: 1 },
});
