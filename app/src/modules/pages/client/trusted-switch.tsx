import type { Client } from '@tradesman/contract/api/clients';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useEditClient } from '../../../data/clients';
import { useOnline } from '../../../data/connection';
import { SwitchRow } from '../../../ui/switch-row';

export function TrustedSwitch({ client: { id, trusted } }: { client: Client }): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'trusted' });
  const online = useOnline();
  const autoConfirm = useOwnAvailability().data?.autoConfirm ?? 'nobody';
  const edit = useEditClient();
  return (
    <SwitchRow
      icon={ShieldCheck}
      label={t('label')}
      hint={t(`hints.${autoConfirm}`)}
      value={edit.isPending ? !!edit.variables.body.trusted : trusted}
      disabled={!online}
      onChange={(value) => edit.isPending || edit.mutate({ params: { id }, body: { trusted: value } })}
    />
  );
}
