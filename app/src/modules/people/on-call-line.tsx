import type { OnCall } from '@tradesman/contract/api/on-call';
import { sayRates } from '@tradesman/contract/text/rates';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWhileOnCall } from '../../data/on-call';
import { dotted, useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { CallButton } from './call-button';

interface Person {
  displayName: string;
  timezone: string;
  onCall: OnCall | null;
}

/** Draws nothing unless they are taking urgent calls. */
export function OnCallLine({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation('helpNow');
  const formats = useFormats();
  const onCall = useWhileOnCall(person.onCall);
  if (!onCall) return null;
  const { localUntil, phone } = onCall;
  return (
    <Banner
      tone="waiting"
      icon={Siren}
      title={dotted(
        t('onCallUntil', { time: formats.time(localUntil) }),
        formats.zoneNote(localUntil, person.timezone),
      )}
      message={sayRates(onCall, formats)}
      trailing={<CallButton person={{ name: person.displayName, phone }} />}
    />
  );
}
