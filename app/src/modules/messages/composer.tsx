import { messagesApi, type Message } from '@tradesman/contract/api/messages';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../data/client';
import { useOnline } from '../../data/connection';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { TextField } from '../../ui/text-field';
import { useDraft } from './use-draft';

export function Composer({ bookingId, messages }: { bookingId: string; messages: Message[] }): ReactNode {
  const { t } = useTranslation('messages');
  const online = useOnline();
  const draft = useDraft(bookingId, messages);
  const sending = useSend(messagesApi.send, { ...SHOWS_OWN_ERRORS, onSuccess: draft.removeSent });
  const hasArrived = messages.some(({ id }) => id === sending.variables?.body.id);
  const error = hasArrived ? null : sending.error;

  return (
    <>
      <Banner tone="danger" message={(failedWith(error, 'invalid') && error.fields.text) || error?.message} />
      <Row align="end">
        <TextField
          grow
          multiline
          lines={1}
          hideLabel
          label={t('write')}
          placeholder={t('write')}
          value={draft.text}
          onChangeText={draft.change}
        />
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          label={t('send')}
          disabled={!draft.text.trim() || !online || (sending.isPending && !hasArrived)}
          onPress={() => sending.mutate({ params: { id: bookingId }, body: draft.toMessage() })}
        />
      </Row>
    </>
  );
}
