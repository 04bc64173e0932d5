import { type ReactNode, type Ref, useLayoutEffect } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../device/device';
import { SCROLLER_TAB_INDEX } from './browser-keys';
import { bringSheetsBack } from './layers';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { Stack } from './stack';
import { forgetTap, noteTap, shieldLastTap } from './tap-shield';
import { SIZE, space, useColors } from './tokens';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays above the keyboard and the home bar, for the main action. */
  footer?: ReactNode;
  /** False for a list or a map, which then fills the screen with no padding. */
  scroll?: boolean;
  /** Lets a wide window hold two panes. */
  wide?: boolean;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const { footer, scroll = true, wide, onRefresh, scrollRef, children, ...header } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { keyboard } = useDevice();
  const refreshControl = usePullToRefresh(onRefresh);
  useLayoutEffect(() => shieldLastTap, []);
  const column = [styles.column, { maxWidth: wide ? SIZE.wideColumn : SIZE.column }];
  const foot = footer && (
    <View
      onStartShouldSetResponderCapture={noteTap}
      style={[
        styles.footer,
        { backgroundColor: colors.card, borderColor: colors.line, paddingBottom: insets.bottom },
      ]}
    >
      <Stack gap={2} padX={4} padY={3} style={column}>
        {footer}
      </Stack>
    </View>
  );
  return (
    <keyboard.ShrinkingView
      role="main"
      onTouchStart={bringSheetsBack}
      onStartShouldSetResponderCapture={forgetTap}
      enabled={!scroll}
      spare={footer ? insets.bottom : 0}
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={column}>
        <ScreenHeader {...header} />
      </View>
      {scroll ? (
        <keyboard.FormScroll
          ref={scrollRef}
          footer={foot}
          tabIndex={SCROLLER_TAB_INDEX}
          refreshControl={refreshControl}
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: space(6) + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </keyboard.FormScroll>
      ) : (
        <>
          <View style={[column, styles.fill]}>{children}</View>
          {foot}
        </>
      )}
    </keyboard.ShrinkingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: space(4), paddingHorizontal: space(4), paddingTop: space(2) },
  footer: { borderTopWidth: 1 },
});
