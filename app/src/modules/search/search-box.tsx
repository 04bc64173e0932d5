import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button';
import { SearchField } from '../../ui/search-field';

export function SearchBox({ text, onChange }: { text: string; onChange: (text: string) => void }): ReactNode {
  const { t } = useTranslation('search');
  return (
    <SearchField
      label={t('box.label')}
      hideLabel
      placeholder={t('box.placeholder')}
      value={text}
      onChangeText={onChange}
      trailing={!!text && <IconButton icon={X} label={t('box.clear')} onPress={() => onChange('')} />}
    />
  );
}
