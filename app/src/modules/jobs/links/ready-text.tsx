import { dialled, type Callee } from '@tradesman/contract/rules/whom-to-call';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { asMessage } from '../../../device/share';
import { dotted } from '../../../text/formats';
import { spacedPhone } from '../../../text/spaced-phone';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useShare } from '../../../ui/use-share';

interface ReadyTextProps {
  to: Callee | undefined;
  text: string;
  url?: string;
  /** Its link is on the way. */
  busy?: boolean;
}

/** A message that the user sends from their own phone: as a text where there is a number, or through any other app. */
export function ReadyText({ to, text, url, busy }: ReadyTextProps): ReactNode {
  const { t } = useTranslation('door');
  const { composeText } = useDevice();
  const share = useShare();
  const [wasOpened, setWasOpened] = useState(false);
  const message = { text: url ? `${text} ${t('texts.follow')}` : text, url };
  const digits = dialled(to?.phone ?? '');
  const addressee = to && t('tell.to', { name: to.name });
  return (
    <Card gap={2} label={addressee}>
      {to && (
        <Text variant="smallStrong" color="muted">
          {dotted(addressee, to.phone !== to.name && spacedPhone(to.phone))}
        </Text>
      )}
      <Text>{asMessage(message)}</Text>
      {to && !!digits && (
        <Button
          variant={wasOpened ? 'secondary' : 'primary'}
          icon={MessageSquare}
          label={t('tell.text', { name: to.name })}
          busy={busy}
          onPress={() =>
            composeText(digits, asMessage(message)).then(
              () => setWasOpened(true),
              () => showToast('error', t('tell.cannotText')),
            )
          }
        />
      )}
      <Button
        variant={digits ? 'quiet' : 'primary'}
        icon={Share2}
        label={t(digits ? 'tell.shareInstead' : 'tell.share')}
        busy={busy}
        onPress={() => share(message)}
      />
    </Card>
  );
}
