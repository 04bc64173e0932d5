import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../data/account';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import type { Address } from './address';
import { SavedAddressRow } from './saved-address-row';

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
