import { savedAddressesApi } from '@tradesman/contract/api/saved-addresses';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../data/account';
import { useSend } from '../../data/use-endpoint';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { Address } from './address';
import { CheckSheet } from './check-sheet';

interface PinOfferProps {
  address: Address | null | undefined;
  /** The same door, so its flat and access notes still hold. */
  onChange: (address: Address) => void;
}

/** Says that an address is not on the map yet, and lets the user place it. For an exact one it draws nothing. */
export function PinOffer({ address, onChange }: PinOfferProps): ReactNode {
  const { t } = useTranslation('places', { keyPrefix: 'pinOffer' });
  const [placing, setPlacing] = useState(false);
  const saved = useSavedAddresses().data?.items.find(({ id }) => id === address?.id);
  const replace = useSend(savedAddressesApi.replace);
  if (!address || address.exactPosition) return null;

  function confirm(placed: Address): void {
    const { line, city, postcode, lat, lon, exactPosition } = placed;
    const isStillSaved = line === saved?.line;
    // A saved address keeps its pin, so that it is placed only once.
    if (isStillSaved && exactPosition)
      replace.mutate({
        params: { id: saved.id },
        body: { ...saved, city, postcode, lat, lon, exactPosition },
      });
    onChange(isStillSaved ? placed : { ...placed, id: undefined, label: undefined });
    setPlacing(false);
  }

  return (
    <>
      <Banner
        tone="waiting"
        icon={MapPin}
        message={t('message')}
        trailing={<Button small variant="quiet" label={t('action')} onPress={() => setPlacing(true)} />}
      />
      {placing && <CheckSheet address={address} onConfirm={confirm} onClose={() => setPlacing(false)} />}
    </>
  );
}
