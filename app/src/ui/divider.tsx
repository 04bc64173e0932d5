import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './tokens';

export function Divider(): ReactNode {
  return <View style={{ alignSelf: 'stretch', height: 1, backgroundColor: useColors().line }} />;
}
