import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * For a style that follows a prop with a few values. A browser reuses a registered style as a class,
 * but converts an inline one anew for each element.
 */
export function stylePerValue<Value, Style extends ViewStyle | TextStyle>(
  make: (value: Value) => Style,
): (value: Value | undefined) => Style | undefined {
  const made = new Map<Value, Style>();
  return (value) => {
    if (value === undefined) return undefined;
    if (!made.has(value)) made.set(value, StyleSheet.create({ style: make(value) }).style);
    return made.get(value);
  };
}
