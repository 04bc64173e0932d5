import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './tokens';

export function Divider({ vertical }: { vertical?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        { alignSelf: 'stretch', backgroundColor: colors.line },
        vertical ? { width: 1 } : { height: 1 },
      ]}
    />
  );
}
