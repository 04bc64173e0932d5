import { MAX_SEARCH_TEXT } from '@tradesman/contract/api/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button';
import { Search, X } from '../../ui/icons';
import { TextField } from '../../ui/text-field';

export function SearchBox({ text, onChange }: { text: string; onChange: (text: string) => void }): ReactNode {
  const { t } = useTranslation('search');
  return (
    <TextField
      label={t('box.label')}
      hideLabel
      icon={Search}
      placeholder={t('box.placeholder')}
      value={text}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_TEXT}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      trailing={!!text && <IconButton icon={X} label={t('box.clear')} onPress={() => onChange('')} />}
    />
  );
}
