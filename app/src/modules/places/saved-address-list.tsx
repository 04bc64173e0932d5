import House from 'lucide-react-native/icons/house';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../data/account';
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
        {saved.map((address) => (
          <SavedAddressRow key={address.id} address={address} icon={House} onPress={() => onPick(address)} />
        ))}
      </Card>
    </Section>
  );
}

interface SavedAddressRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'detail'> {
  address: Address & { label: string };
}

export function SavedAddressRow({ address, ...row }: SavedAddressRowProps): ReactNode {
  const text = addressText(address);
  return <ListRow title={address.label || text} detail={address.label && text} {...row} />;
}
