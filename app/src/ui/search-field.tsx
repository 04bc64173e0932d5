import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  /** Shows a cross that empties it. */
  clearable?: boolean;
}

/** A label that is hidden serves as the placeholder. */
export function SearchField({ clearable, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation('ui');
  const { label, hideLabel, value, onChangeText } = props;
  const cross = <IconButton icon={X} label={t('clearSearch')} onPress={() => onChangeText?.('')} />;
  return (
    <TextField
      icon={Search}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      placeholder={hideLabel ? label : undefined}
      trailing={clearable && !!value && cross}
      {...props}
    />
  );
}
