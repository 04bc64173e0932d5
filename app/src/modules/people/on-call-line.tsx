import type { OnCall } from '@tradesman/contract/api/on-call';
import { sayRates } from '@tradesman/contract/text/rates';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWhileOnCall } from '../../data/on-call';
import { useNow } from '../../data/session';
import { dotted, useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { CallButton } from './call-button';

interface Person {
  displayName: string;
  timezone: string;
  onCall: OnCall | null;
}

/** Draws nothing unless they are taking urgent calls. In a list it is `quiet`, so that the next free time stands out. */
export function OnCallLine({ person, quiet }: { person: Person; quiet?: boolean }): ReactNode {
  const { t } = useTranslation('helpNow');
  const formats = useFormats();
  const now = useNow();
  const onCall = useWhileOnCall(person.onCall);
  if (!onCall) return null;
  const { localUntil, phone } = onCall;
  const until = dotted(
    t('onCallUntil', { time: formats.comingTime(localUntil, now) }),
    formats.zoneNote(localUntil, person.timezone),
  );
  const rates = sayRates(onCall, formats);
  return quiet ? (
    <Text variant="small" color="muted">
      {`${until}\n${rates}`}
    </Text>
  ) : (
    <Banner
      tone="waiting"
      icon={Siren}
      title={until}
      message={rates}
      trailing={<CallButton person={{ name: person.displayName, phone }} />}
    />
  );
}
