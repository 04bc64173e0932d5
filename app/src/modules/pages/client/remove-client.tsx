import { clientsApi, type ClientRecord } from '@tradesman/contract/api/clients';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientJobs } from '../../../data/clients';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { RemoveSheet } from '../../../editing/remove-sheet';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { goBack } from '../../../ui/go-back';
import { SwitchRow } from '../../../ui/switch-row';

export function RemoveClient({ client: { id, name, userId, removed } }: { client: ClientRecord }): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'remove' });
  const [asking, setAsking] = useState(false);
  const [wantsToForget, setWantsToForget] = useState(false);
  const hasNoJobs = useClientJobs(id).data?.pages[0]?.items.length === 0;
  const removal = useSend(clientsApi.remove, SHOWS_OWN_ERRORS);
  // A customer has themselves forgotten by deleting their account.
  if (removed && userId) return null;

  const forget = removed || wantsToForget;
  return (
    <>
      <Button
        small
        variant="quietDanger"
        label={t(removed ? 'forget' : 'action')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RemoveSheet
          title={t(removed ? 'forgetQuestion' : 'question', { name })}
          message={removed ? t('forgetHint') : t(userId ? 'customer' : 'ownClient')}
          confirmLabel={t(forget ? 'forget' : 'action')}
          removal={removal}
          onConfirm={() => removal.mutate({ params: { id }, query: { forget } }, { onSuccess: goBack })}
          onClose={() => setAsking(false)}
        >
          {!userId && !removed && !hasNoJobs && (
            <Card divided>
              <SwitchRow
                label={t('askedToBeForgotten')}
                hint={t('forgetHint')}
                value={forget}
                onChange={setWantsToForget}
              />
            </Card>
          )}
        </RemoveSheet>
      )}
    </>
  );
}
