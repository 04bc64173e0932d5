import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice, ChoiceValue } from './choice';
import { ListRow } from './list-row';
import { RADIUS, useColors } from './tokens';

interface RadioRowProps {
  option: Choice<ChoiceValue>;
  checked: boolean;
  onPress: () => void;
}

export function RadioRow({ option, checked, onPress }: RadioRowProps): ReactNode {
  const colors = useColors();
  const ring = checked
    ? { borderWidth: 7, borderColor: colors.primary }
    : { borderColor: colors.strongOutline };
  return (
    <ListRow
      role="radio"
      aria-checked={checked}
      title={option.label}
      detail={option.hint}
      icon={option.icon}
      onPress={onPress}
      trailing={<View style={[styles.ring, ring]} />}
    />
  );
}

const styles = StyleSheet.create({
  ring: { width: 22, height: 22, borderWidth: 2, borderRadius: RADIUS.round },
});
