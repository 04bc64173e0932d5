import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';
import { space } from './tokens';

/** Slides its content up into place, unless the device asks for less motion. */
export function RiseIn({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const [offset] = useState(() => new Animated.Value(space(12)));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: reduced ? 0 : 160,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
    return () => offset.stopAnimation();
  }, [offset]);
  return <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>{children}</Animated.View>;
}
