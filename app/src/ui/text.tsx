import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { stylePerValue } from './style-per-value';
import { type ColorName, TYPE, useColors } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the room that is left in a row. */
  grow?: boolean;
  /** Makes it a heading for screen readers. A title is level 1 and a heading level 2, unless this is 'none'. */
  level?: 1 | 2 | 3 | 'none';
}

const LEVELS: Partial<Record<keyof typeof TYPE, 1 | 2>> = { title: 1, heading: 2 };

// As on both systems, a title grows less than the text below it. Twice its size would break most names.
const LARGEST_TITLE = 1.5;

const colorOf = stylePerValue((color: string) => ({ color }));
const alignOf = stylePerValue((textAlign: TextProps['align']) => ({ textAlign }));

export function Text({
  variant = 'body',
  color = 'text',
  align,
  grow,
  level = LEVELS[variant] ?? 'none',
  style,
  ...rest
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...(level !== 'none' && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={variant === 'title' ? LARGEST_TITLE : undefined}
      style={[
        styles[variant],
        grow ? styles.grow : styles.wrap,
        colorOf(colors[color]),
        alignOf(align),
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  wrap: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  grow: { flex: 1, minWidth: 0 },
});
