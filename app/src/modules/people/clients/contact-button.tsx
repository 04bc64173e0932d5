import BookUser from 'lucide-react-native/icons/book-user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedContact } from '../../../device/contacts';
import { useDevice } from '../../../device/device';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { SettingsButton } from '../../../ui/settings-button';

/** Draws nothing on a device with no contact picker. */
export function ContactButton({ onPick }: { onPick: (contact: PickedContact) => void }): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'contacts' });
  const { pickContact } = useDevice();
  const [state, setState] = useState<'picking' | 'refused' | 'failed'>();
  if (!pickContact) return null;

  const pick = async (): Promise<void> => {
    setState('picking');
    const picked = await pickContact().catch(() => 'failed' as const);
    setState(typeof picked === 'string' ? picked : undefined);
    if (typeof picked === 'object') onPick(picked);
  };
  return (
    <>
      <Button
        variant="secondary"
        icon={BookUser}
        label={t('pick')}
        busy={state === 'picking'}
        onPress={pick}
      />
      {state === 'refused' && (
        <Banner announce tone="waiting" message={t('refused')} trailing={<SettingsButton />} />
      )}
      {state === 'failed' && <Banner tone="danger" message={t('failed')} />}
    </>
  );
}
