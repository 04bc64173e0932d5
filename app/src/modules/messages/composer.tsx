import { messagesApi } from '@tradesman/contract/api/messages';
import { randomUUID } from 'expo-crypto';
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

export function Composer({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation('messages');
  const online = useOnline();
  const draft = useDraft(bookingId);
  const { mutateAsync, error, isPending, variables } = useSend(messagesApi.send, SHOWS_OWN_ERRORS);
  const text = draft.text.trim();

  function send(): void {
    // A try that seemed to fail may have arrived. With the same id, the server keeps one copy.
    const body = error && variables?.body.text === text ? variables.body : { id: randomUUID(), text };
    mutateAsync({ params: { id: bookingId }, body }).then(
      () => draft.removeSent(draft.text),
      () => {},
    );
  }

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
          disabled={!text || !online || isPending}
          onPress={send}
        />
      </Row>
    </>
  );
}
