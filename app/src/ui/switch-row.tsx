import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from './list-row';
import { RADIUS, space, useColors } from './tokens';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. A native Switch inside it would be a second, smaller control with the same job. */
export function SwitchRow({ label, hint, value, onChange, icon, disabled }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      detail={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.strongOutline }]}>
          <View style={[styles.thumb, value && styles.on, { backgroundColor: colors.card }]} />
        </View>
      }
      icon={icon}
      disabled={disabled}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: space(12), padding: space(0.5), borderRadius: RADIUS.round },
  thumb: { width: space(6), height: space(6), borderRadius: RADIUS.round },
  on: { alignSelf: 'flex-end' },
});
