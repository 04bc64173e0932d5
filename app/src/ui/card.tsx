import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './divider';
import { RADIUS, space, useColors } from './tokens';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  gap?: number;
  /** For rows that bring their own padding: draws a line between each child and the next. */
  divided?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => unknown;
  /** Names the card for screen readers. */
  label?: string;
}

export function Card({ children, gap = 3, divided, onPress, label }: CardProps): ReactNode {
  const colors = useColors();
  const shared = {
    'aria-label': label,
    style: [
      styles.card,
      { backgroundColor: colors.card, borderColor: colors.line },
      divided ? styles.divided : { gap: space(gap) },
    ],
    children: divided ? withDividers(children) : children,
  };
  return onPress ? (
    <Touchable onPress={onPress} {...shared} />
  ) : (
    <View role={label ? 'group' : undefined} {...shared} />
  );
}

function withDividers(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, paddingHorizontal: space(4), paddingVertical: space(4) },
  divided: { paddingVertical: space(1) },
});
