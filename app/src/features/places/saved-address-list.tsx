import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../data/saved-addresses';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { addressText, type Address } from './address';

export function SavedAddressList({ onPick }: { onPick: (address: Address) => void }): ReactNode {
  const { t } = useTranslation('places');
  const saved = useSavedAddresses().data?.items;
  if (!saved?.length) return null;
  return (
    <Section title={t('saved')}>
      <Card divided>
        {saved.map(({ id, label, isDefault, ...address }) => (
          <ListRow
            key={id}
            icon={House}
            title={label || addressText(address)}
            detail={label && addressText(address)}
            onPress={() => onPick(address)}
          />
        ))}
      </Card>
    </Section>
  );
}
