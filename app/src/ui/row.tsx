import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './stack';

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack gap={2} align="center" style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
