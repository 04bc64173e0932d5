import { useQueryClient } from '@tanstack/react-query';
import { onCallApi, type OwnOnCall } from '@tradesman/contract/api/on-call';
import type { Profile } from '@tradesman/contract/api/tradespeople';
import type { Rates } from '@tradesman/contract/rules/rates';
import { sayRates } from '@tradesman/contract/text/rates';
import Pencil from 'lucide-react-native/icons/pencil';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useOwnOnCall, useWhileOnCall } from '../../../data/on-call';
import { useNow } from '../../../data/session';
import { keyOf, useSend } from '../../../data/use-endpoint';
import { useStored } from '../../../data/use-stored';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Loaded } from '../../../ui/loaded';
import { SwitchRow } from '../../../ui/switch-row';
import { OnCallSheet } from './on-call-sheet';
import { OnCallWarning } from './on-call-warning';

export function OnCallSwitch({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'duty' });
  const formats = useFormats();
  const now = useNow();
  const online = useOnline();
  const client = useQueryClient();
  const query = useOwnOnCall();
  const onCall = useWhileOnCall(query.data?.onCall);
  const [lastRates, keepRates] = useStored<Rates | null>('on-call-rates');
  const [editing, setEditing] = useState(false);

  function show(changes: Partial<OwnOnCall>): void {
    client.setQueryData<OwnOnCall>(keyOf(onCallApi.get, {}), (own) => own && { ...own, ...changes });
  }
  const stop = useSend(onCallApi.stop, { onSuccess: () => show({ onCall: null }) });

  function showStarted(own: OwnOnCall): void {
    show(own);
    keepRates(own.onCall);
    setEditing(false);
  }

  const summary =
    onCall &&
    dotted(
      t('untilTime', { time: formats.comingTime(onCall.localUntil, now) }),
      sayRates({ ...onCall, hourlyRate: null }, formats),
    );
  return (
    <Loaded query={query} skeleton={null}>
      {(own) => (
        <>
          <Card divided>
            <SwitchRow
              icon={Siren}
              label={t('title')}
              hint={summary ?? t('off')}
              value={!!onCall && !stop.isPending}
              disabled={!online}
              onChange={(on) => (on ? setEditing(true) : stop.mutate({}))}
            />
            {onCall && (
              <ListRow
                icon={Pencil}
                title={t('change')}
                disabled={!online}
                onPress={() => setEditing(true)}
              />
            )}
          </Card>
          {onCall && <OnCallWarning warning={own.warning} />}
          {editing && (
            <OnCallSheet
              onCall={onCall}
              rates={onCall ?? (profile.currency ? profile : lastRates)}
              onStarted={showStarted}
              onClose={() => setEditing(false)}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
