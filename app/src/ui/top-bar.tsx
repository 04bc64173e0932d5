import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaFrameContext, useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoveredEdge } from './covered-edge';
import { Stack } from './stack';
import { useColors, type Tone } from './tokens';

interface TopBarProps {
  /** Without it, there is no bar. */
  content: ReactNode;
  tone: Tone;
  children: ReactNode;
}

/** A bar above the screens. It tells them how far down they start, which they need to keep clear of the keyboard. */
export function TopBar({ content, tone, children }: TopBarProps): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [measured, setMeasured] = useState(0);
  const height = content ? measured : 0;
  const below = useMemo(
    () => ({ ...frame, y: frame.y + height, height: frame.height - height }),
    [frame, height],
  );
  return (
    <>
      {!!content && (
        <View
          onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.height)}
          style={{ paddingTop: top, backgroundColor: colors[`${tone}Tint`] }}
        >
          {content}
        </View>
      )}
      <SafeAreaFrameContext value={below}>
        <CoveredEdge edge={content ? 'top' : undefined}>
          {/* A screen adds its place within its parent, which must therefore leave the bar out. */}
          <Stack grow gap={0}>
            {children}
          </Stack>
        </CoveredEdge>
      </SafeAreaFrameContext>
    </>
  );
}
