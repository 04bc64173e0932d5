import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { SIZE, space, useColors } from './tokens';
import { useFieldBox } from './use-field-box';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  icon?: LucideIcon;
  /** Hides what is typed, with a button to reveal it. */
  secure?: boolean;
  /** How many lines a multiline field shows when empty. */
  lines?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const LINE_HEIGHT = 22;

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, grow, icon, secure, lines = 3, trailing, ...input } = props;
  const { t } = useTranslation('ui');
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useFieldBox({ focused, faulty: !!error });
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} grow={grow}>
      <View style={box}>
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          {...(secure && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text },
            input.multiline && [styles.multiline, { minHeight: lines * LINE_HEIGHT + space(6) }],
          ]}
        />
        {secure && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'conceal' : 'reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    paddingVertical: space(3),
    paddingStart: 0,
    paddingEnd: space(3),
    // Safari on a phone zooms into any field whose text is smaller.
    fontSize: 16,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { lineHeight: LINE_HEIGHT, maxHeight: space(50), textAlignVertical: 'top' },
});
