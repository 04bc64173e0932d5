import type { KeyboardEvent, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { answerKey } from './browser-keys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onKeyDown' | 'children'> {
  onPress: () => unknown;
  /** Called in a browser only. */
  onKeyDown?: (event: KeyboardEvent) => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** What every control is made of: it has a role, shows that it is pressed or disabled, and answers the keyboard. */
export function Touchable({
  role = 'button',
  onPress,
  onKeyDown,
  style,
  ...rest
}: TouchableProps): ReactNode {
  const keyboard: object = {
    onKeyDown(event: KeyboardEvent): void {
      onKeyDown?.(event);
      if (!rest.disabled) answerKey(event, role, onPress);
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [{ opacity: rest.disabled ? 0.45 : pressed ? 0.65 : 1 }, style]}
      {...keyboard}
      {...rest}
    />
  );
}
